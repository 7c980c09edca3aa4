import { useNavigation } from '@react-navigation/native';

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

const NO_PADDING = { padding: 0, overflow: 'hidden' };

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
  const locale = useLocale();
  const { t } = locale;
  const { resumeRun } = useRunLauncher();
  const run = useAppState((state) => state.activeRuns[scenarioId]);
  const { historyKey, isToday, longLabel } = useLastCompletion(scenarioId);

  return (
    <Section>
      {isToday && (
        <DarkCard style={NO_PADDING}>
          <ListRow
            icon={CircleCheckIcon}
            title={longLabel}
            onPress={() => navigation.navigate('HistoryEntry', { historyKey })}
          />
        </DarkCard>
      )}
      <RowGroup>
        {run && (
          <ListRow
            icon={PlayIcon}
            title={t('summary.resume')}
            subtitle={getRunStatusText(run, locale)}
            onPress={() => resumeRun(scenarioId)}
          />
        )}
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
