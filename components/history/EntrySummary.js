import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { summaryTheme } from '../../styles/themes';
import { spacing } from '../../styles/tokens';
import { getCompletionDate } from '../../utils/runs';
import { AppText } from '../AppText';
import { CircleCheckIcon } from '../icons';
import { Card, DarkCard } from '../layout/Card';
import { Section } from '../layout/Section';
import { ScenarioName } from '../scenarios/ScenarioName';

/** The top of a history entry: its day, name, times and notes. */
export function EntrySummary({ run }) {
  const { t, formatter } = useLocale();
  const times = [
    { label: t('entry.started'), timeMs: run.startedAt },
    { label: t('entry.finished'), timeMs: run.completedAt },
  ];

  return (
    <Section>
      <DarkCard style={styles.card}>
        <View style={styles.day}>
          <CircleCheckIcon size={16} color={summaryTheme.getAccent(run.scenarioColorSnapshot)} />
          <AppText variant="overline" tone="textTertiary" style={styles.shrinkable}>
            {formatter.formatDayHeading(getCompletionDate(run))}
          </AppText>
        </View>
        <ScenarioName name={run.scenarioNameSnapshot} />
        <View style={styles.times}>
          {times.map(({ label, timeMs }) => (
            <View key={label} accessible style={styles.shrinkable}>
              <AppText variant="caption" tone="textTertiary">
                {label}
              </AppText>
              <AppText variant="cardTitle">
                {formatter.formatTimestamp(timeMs, run.utcOffsetMinutes)}
              </AppText>
            </View>
          ))}
        </View>
      </DarkCard>
      {run.notes.trim() !== '' && (
        <Card isMuted hasPadding style={styles.notes}>
          <AppText variant="caption" tone="textTertiary">
            {t('run.notes')}
          </AppText>
          <AppText selectable>{run.notes}</AppText>
        </Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  day: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  times: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.section,
    rowGap: spacing.sm,
    marginTop: spacing.xs,
  },
  shrinkable: { flexShrink: 1 },
  notes: { gap: 2 },
});
