import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useAppState } from '../../hooks/useAppContext';
import { useLastCompletion } from '../../hooks/useLastCompletion';
import { useLocale } from '../../hooks/useLocale';
import { useRunLauncher } from '../../hooks/useRunLauncher';
import { spacing } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Chip } from '../controls/Chip';
import { IconButton } from '../controls/IconButton';
import { Touchable } from '../controls/Touchable';
import { DecorativeTile } from '../DecorativeTile';
import { PlayIcon } from '../icons';
import { Card } from '../layout/Card';

export function ScenarioCard({ scenario, actionCount, rowProps }) {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { resumeRun, startRun } = useRunLauncher();
  const { id: scenarioId, name } = scenario;
  const hasActiveRun = useAppState((state) => scenarioId in state.activeRuns);
  const { shortLabel } = useLastCompletion(scenarioId);
  const detail = `${t('common.actionCount', { count: actionCount })} · ${shortLabel}`;

  return (
    <Card style={styles.card}>
      <Touchable
        label={`${name}, ${detail}`}
        style={styles.main}
        onPress={() => navigation.navigate('ScenarioDetail', { scenarioId })}
        {...rowProps}
      >
        <DecorativeTile icon={scenario.icon} color={scenario.color} />
        <View style={styles.text}>
          <AppText variant="cardTitle">{name}</AppText>
          <AppText variant="caption" tone="textTertiary">
            {detail}
          </AppText>
        </View>
      </Touchable>
      {hasActiveRun && (
        <View style={styles.trailing}>
          <Chip
            isFilled
            text={t('scenarios.resume')}
            label={t('scenarios.resumeNamed', { name })}
            onPress={() => resumeRun(scenarioId)}
          />
        </View>
      )}
      {!hasActiveRun && actionCount > 0 && (
        <View style={styles.trailing}>
          <IconButton
            hasBorder
            icon={PlayIcon}
            label={t('scenarios.startNamed', { name })}
            onPress={() => startRun(scenarioId)}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 14,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
  text: { flex: 1 },
  trailing: { justifyContent: 'center', paddingRight: spacing.lg, paddingVertical: spacing.xs },
});
