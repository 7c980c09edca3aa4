import { StyleSheet, View } from 'react-native';

import { useAppState } from '../../hooks/useAppContext';
import { useLocale } from '../../hooks/useLocale';
import { useRunLauncher } from '../../hooks/useRunLauncher';
import { spacing } from '../../styles/tokens';
import { countDoneItems } from '../../utils/runs';
import { IconTile } from '../IconTile';
import { RowGroup } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import { Section } from '../layout/Section';

/** Links to the runs in progress: those of `scenarioId`, or all if it is null. */
export function ActiveRunLinks({ scenarioId }) {
  const { t, formatter } = useLocale();
  const { resumeRun } = useRunLauncher();
  const activeRuns = useAppState((state) => state.activeRuns);
  const runs = Object.values(activeRuns)
    .filter((run) => scenarioId === null || run.scenarioId === scenarioId)
    .sort((first, second) => second.startedAt - first.startedAt);
  if (runs.length === 0) return null;

  return (
    <View style={styles.container}>
      <Section title={t('summary.inProgress')}>
        <RowGroup>
          {runs.map((run) => (
            <ListRow
              key={run.id}
              leading={
                <IconTile
                  icon={run.scenarioIconSnapshot}
                  color={run.scenarioColorSnapshot}
                  size={40}
                />
              }
              title={run.scenarioNameSnapshot}
              value={t('run.progress', { done: countDoneItems(run), total: run.items.length })}
              subtitle={t('run.started', { when: formatter.formatTimePhrase(run.startedAt) })}
              onPress={() => resumeRun(run.scenarioId)}
            />
          ))}
        </RowGroup>
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
