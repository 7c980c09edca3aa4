import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useHomeSummary } from '../../hooks/useHomeSummary';
import { useLastCompletion } from '../../hooks/useLastCompletion';
import { useLocale } from '../../hooks/useLocale';
import { useRunLauncher } from '../../hooks/useRunLauncher';
import { useScenarioRecords } from '../../hooks/useScenario';
import { spacing } from '../../styles/tokens';
import { countDoneItems, getStartDate, isItemDone } from '../../utils/runs';
import { AppText } from '../AppText';
import { Button } from '../controls/Button';
import { IconTile } from '../IconTile';
import { DarkCard } from '../layout/Card';
import { ProgressRing } from './ProgressRing';

// Longer names use a smaller title, so that they wrap between words.
const MAX_DISPLAY_NAME_LENGTH = 14;

function SummaryLayout({ overline, name, detail, graphic, buttonLabel, onPress }) {
  return (
    <DarkCard style={styles.card}>
      <View style={styles.top}>
        <View style={styles.text}>
          <AppText variant="overline" tone="textTertiary">
            {overline}
          </AppText>
          <AppText variant={name.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display'}>
            {name}
          </AppText>
          <AppText variant="caption" tone="textSecondary">
            {detail}
          </AppText>
        </View>
        {graphic}
      </View>
      <Button label={buttonLabel} onPress={onPress} />
    </DarkCard>
  );
}

function InProgressSummary({ scenario, run }) {
  const { t, formatter, today } = useLocale();
  const { resumeRun } = useRunLauncher();
  const progress = { done: countDoneItems(run), total: run.items.length };
  const nextItem = run.items.find((item) => !isItemDone(item));
  const startDate = getStartDate(run);
  return (
    <SummaryLayout
      overline={
        startDate === today
          ? t('summary.inProgress')
          : t('run.started', { when: formatter.formatDay(startDate) })
      }
      name={scenario.name}
      detail={
        nextItem ? t('summary.next', { title: nextItem.actionTitleSnapshot }) : t('summary.allDone')
      }
      graphic={
        <ProgressRing
          label={t('run.progress', progress)}
          progress={progress.done / progress.total}
          color={scenario.color}
        >
          <AppText
            variant={progress.total < 10 ? 'header' : 'label'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {`${progress.done}/${progress.total}`}
          </AppText>
        </ProgressRing>
      }
      buttonLabel={t('summary.resume')}
      onPress={() => resumeRun(scenario.id)}
    />
  );
}

function DoneSummary({ scenario, historyKey }) {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { longLabel } = useLastCompletion(scenario.id);
  return (
    <SummaryLayout
      overline={t('summary.finished')}
      name={scenario.name}
      detail={longLabel}
      graphic={<IconTile icon={scenario.icon} color={scenario.color} size={64} />}
      buttonLabel={t('summary.view')}
      onPress={() => navigation.navigate('HistoryEntry', { historyKey })}
    />
  );
}

function ReadySummary({ scenario, nextFireAt }) {
  const { t, formatter } = useLocale();
  const { startRun } = useRunLauncher();
  const actions = useScenarioRecords('actions', scenario.id);
  return (
    <SummaryLayout
      overline={nextFireAt ? t('summary.upNext') : t('summary.ready')}
      name={scenario.name}
      detail={
        nextFireAt
          ? t('summary.reminder', { when: formatter.formatDayAndTime(nextFireAt) })
          : t('common.actionCount', { count: actions.length })
      }
      graphic={<IconTile icon={scenario.icon} color={scenario.color} size={64} />}
      buttonLabel={t('common.startRun')}
      onPress={() => startRun(scenario.id)}
    />
  );
}

const SUMMARY_COMPONENTS = {
  inProgress: InProgressSummary,
  done: DoneSummary,
  ready: ReadySummary,
};

export function SummaryCard() {
  const summary = useHomeSummary();
  if (!summary) return null;
  const Summary = SUMMARY_COMPONENTS[summary.kind];
  return <Summary {...summary} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 180, gap: spacing.xs },
});
