import { StyleSheet, View } from 'react-native';

import { useAppState } from '../../hooks/useAppContext';
import { useLocale } from '../../hooks/useLocale';
import { useRunLauncher } from '../../hooks/useRunLauncher';
import { spacing } from '../../styles/tokens';
import { IconTile } from '../IconTile';
import { RowGroup } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import { Section } from '../layout/Section';
import { getRunStatusText } from '../runs/runText';

/** Links to the runs in progress: those of `scenarioId`, or all if it is null. */
export function ActiveRunLinks({ scenarioId }) {
  const locale = useLocale();
  const { t } = locale;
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
              subtitle={getRunStatusText(run, locale)}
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
