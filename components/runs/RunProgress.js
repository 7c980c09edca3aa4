import { useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useLocale } from '../../hooks/useLocale';
import { spacing } from '../../styles/tokens';
import { getRunProgress, getStartDate } from '../../utils/runs';
import { AppText } from '../AppText';
import { ProgressBar } from '../controls/ProgressBar';
import { CalendarDaysIcon } from '../icons';
import { Notice } from '../layout/Notice';

export function RunProgress({ run }) {
  const { t, formatter, today } = useLocale();
  const progress = getRunProgress(run);
  const label = t('run.progress', progress);
  const startDate = getStartDate(run);
  const announcedLabelRef = useRef(label);

  useEffect(() => {
    if (label !== announcedLabelRef.current) AccessibilityInfo.announceForAccessibility(label);
    announcedLabelRef.current = label;
  }, [label]);

  return (
    <View style={styles.container}>
      {startDate !== today && (
        <Notice
          icon={CalendarDaysIcon}
          title={t('runPrompt.earlierTitle', { day: formatter.formatLongDate(startDate) })}
        />
      )}
      <View style={styles.line}>
        <AppText variant="display">{`${progress.done} / ${progress.total}`}</AppText>
        <AppText variant="caption" tone="textTertiary" style={styles.unit}>
          {t('run.doneUnit')}
        </AppText>
        <AppText variant="caption" tone="textTertiary" style={styles.startTime}>
          {t('run.startedAt', { time: formatter.formatTimestamp(run.startedAt) })}
        </AppText>
      </View>
      <ProgressBar
        label={label}
        progress={progress.done / progress.total}
        color={run.scenarioColorSnapshot}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingBottom: spacing.lg },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  unit: { flexGrow: 1 },
  startTime: { flexShrink: 1 },
});
