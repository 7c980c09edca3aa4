import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useAppState } from '../../hooks/useAppContext';
import { useLastCompletion } from '../../hooks/useLastCompletion';
import { useLocale } from '../../hooks/useLocale';
import { useReminderStatuses } from '../../hooks/useReminderStatuses';
import { useRunLauncher } from '../../hooks/useRunLauncher';
import { BellIcon, CircleCheckIcon, HistoryIcon, PlayIcon } from '../icons';
import { DarkCard, RowGroup } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import { Section } from '../layout/Section';
import { getRunStatusText } from '../runs/runText';
import { getWarningText } from '../reminders/reminderText';

function ActiveRunRow({ scenarioId }) {
  const locale = useLocale();
  const { resumeRun } = useRunLauncher();
  const statusText = useAppState(
    ({ activeRuns }) => activeRuns[scenarioId] && getRunStatusText(activeRuns[scenarioId], locale),
  );
  return (
    <ListRow
      icon={PlayIcon}
      title={locale.t('summary.resume')}
      subtitle={statusText}
      onPress={() => resumeRun(scenarioId)}
    />
  );
}

function RemindersRow({ scenarioId }) {
  const navigation = useNavigation();
  const locale = useLocale();
  const { t, formatter } = locale;
  const statuses = useReminderStatuses(scenarioId);
  const warningStatus = statuses.find(({ warning }) => warning !== null);
  const nextTimes = statuses
    .filter(({ reminder, nextFireAt }) => reminder.enabled && nextFireAt !== null)
    .map(({ nextFireAt }) => nextFireAt);

  function getSubtitle() {
    if (nextTimes.length === 0) return t('reminders.noneUpcoming');
    const next = t('reminders.next', { when: formatter.formatDayAndTime(Math.min(...nextTimes)) });
    return warningStatus ? `${next}\n${getWarningText(warningStatus, locale)}` : next;
  }

  return (
    <ListRow
      icon={BellIcon}
      title={t('reminders.title')}
      subtitle={getSubtitle()}
      subtitleTone={warningStatus ? 'warning' : 'textTertiary'}
      onPress={() => navigation.navigate('Reminders', { scenarioId })}
    />
  );
}

/** Links from Scenario detail to today's entry, the run in progress, reminders and history. */
export function ScenarioLinks({ scenarioId }) {
  const navigation = useNavigation();
  const { t } = useLocale();
  const hasActiveRun = useAppState((state) => scenarioId in state.activeRuns);
  const { historyKey, isToday, longLabel } = useLastCompletion(scenarioId);

  return (
    <Section>
      {isToday && (
        <DarkCard style={styles.doneCard}>
          <ListRow
            icon={CircleCheckIcon}
            title={longLabel}
            onPress={() => navigation.navigate('HistoryEntry', { historyKey })}
          />
        </DarkCard>
      )}
      <RowGroup>
        {hasActiveRun && <ActiveRunRow scenarioId={scenarioId} />}
        <RemindersRow scenarioId={scenarioId} />
        {historyKey && (
          <ListRow
            icon={HistoryIcon}
            title={t('history.title')}
            onPress={() => navigation.navigate('ScenarioHistory', { scenarioId })}
          />
        )}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  doneCard: { padding: 0, overflow: 'hidden' },
});
