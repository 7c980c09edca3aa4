import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { BackupCard } from '../components/backup/BackupCard';
import { RestoreCard } from '../components/backup/RestoreCard';
import { Screen, ScrollContent } from '../components/layout/Screen';
import { Section } from '../components/layout/Section';
import { useAppState } from '../hooks/useAppContext';
import { useCancellableTask } from '../hooks/useCancellableTask';
import { useFeedback } from '../hooks/useFeedback';
import { useLocale } from '../hooks/useLocale';
import { selectIsEmptyInstall } from '../stores/selectors';

export function BackupScreen({ navigation }) {
  const { t } = useLocale();
  const { confirmAction } = useFeedback();
  const tasks = useCancellableTask();
  // With nothing to back up, the screen is only for restoring, and stays so while it is open.
  const [wasEmptyInstall] = useState(useAppState(selectIsEmptyInstall));
  // A restore increments the revision when it ends.
  const photoRevision = useAppState((state) => state.photoRevision);

  usePreventRemove(tasks.task !== null, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: t('backup.stopTitle'),
      message: t('backup.stopMessage'),
      cancelLabel: t('backup.keepGoing'),
      confirmLabel: t('backup.stop'),
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  return (
    <Screen title={t('backup.title')}>
      <ScrollContent>
        <Section>
          {!wasEmptyInstall && <BackupCard tasks={tasks} dataVersion={photoRevision} />}
          <RestoreCard tasks={tasks} />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
