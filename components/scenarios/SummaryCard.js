import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useAppState } from '../../hooks/useAppContext';
import { useHasSpaceForIcons } from '../../hooks/useContentWidth';
import { useLastCompletion } from '../../hooks/useLastCompletion';
import { useLocale } from '../../hooks/useLocale';
import { useRunLauncher } from '../../hooks/useRunLauncher';
import { useScenarioRecords } from '../../hooks/useScenario';
import { MAX_BAR_FONT_SCALE, spacing } from '../../styles/tokens';
import { getHomeSummary } from '../../utils/homeSummary';
import { AppText } from '../AppText';
import { Button } from '../controls/Button';
import { DecorativeTile } from '../DecorativeTile';
import { DarkCard } from '../layout/Card';
import { ProgressRing } from './ProgressRing';
import { ScenarioName } from './ScenarioName';

function SummaryLayout({ overline, name, detail, graphic, buttonLabel, onPress }) {
  const hasSpaceForIcons = useHasSpaceForIcons();
  return (
    <DarkCard style={styles.card}>
      <View style={hasSpaceForIcons ? styles.top : styles.stackedTop}>
        <View style={[styles.text, hasSpaceForIcons && styles.fill]}>
          <AppText variant="overline" tone="textTertiary">
            {overline}
          </AppText>
          <ScenarioName name={name} />
          <AppText variant="caption" tone="textSecondary" numberOfLines={3}>
            {detail}
          </AppText>
        </View>
        {graphic}
      </View>
      <Button label={buttonLabel} onPress={onPress} />
    </DarkCard>
  );
}

function InProgressSummary({ scenario, startDate, doneCount, itemCount, nextTitle }) {
  const { t, formatter, today } = useLocale();
  const { resumeRun } = useRunLauncher();
  const progress = { done: doneCount, total: itemCount };
  return (
    <SummaryLayout
      overline={
        startDate === today
          ? t('summary.inProgress')
          : t('run.started', { when: formatter.formatDay(startDate) })
      }
      name={scenario.name}
      detail={nextTitle ? t('summary.next', { title: nextTitle }) : t('summary.allDone')}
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
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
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
      graphic={<DecorativeTile icon={scenario.icon} color={scenario.color} size={64} />}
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
      graphic={<DecorativeTile icon={scenario.icon} color={scenario.color} size={64} />}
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
  const summary = useAppState(useShallow(getHomeSummary));
  if (!summary) return null;
  const Summary = SUMMARY_COMPONENTS[summary.kind];
  return <Summary {...summary} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  top: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedTop: { gap: spacing.md },
  fill: { flex: 1 },
  text: { gap: spacing.xs },
});
