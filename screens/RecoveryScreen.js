import { Button } from '../components/controls/Button';
import { TriangleAlertIcon } from '../components/icons';
import { EmptyState } from '../components/layout/EmptyState';
import { ScreenFrame, ScrollContent } from '../components/layout/Screen';
import { useAppState, useOperations } from '../hooks/useAppContext';
import { useFeedback } from '../hooks/useFeedback';
import { useLocale } from '../hooks/useLocale';
import { getErrorMessage } from '../utils/errorMessage';

function RecoveryScreen({ title, message, onRetry, children }) {
  const { t } = useLocale();
  return (
    <ScreenFrame>
      <ScrollContent>
        <EmptyState icon={TriangleAlertIcon} title={title} message={message}>
          <Button label={t('common.retry')} onPress={onRetry} />
          {children}
        </EmptyState>
      </ScrollContent>
    </ScreenFrame>
  );
}

export function RenderErrorScreen({ resetErrorBoundary }) {
  const { t } = useLocale();
  return (
    <RecoveryScreen
      title={t('recovery.renderTitle')}
      message={t('recovery.renderMessage')}
      onRetry={resetErrorBoundary}
    />
  );
}

export function LoadErrorScreen() {
  const { t } = useLocale();
  const { loadState, replaceUnreadableValue } = useOperations();
  const { confirmAction } = useFeedback();
  const loadError = useAppState((state) => state.loadError);

  async function continueWithoutValue() {
    const isConfirmed = await confirmAction({
      title: t('recovery.continueTitle'),
      message: t(`recovery.without.${loadError.values.key}`),
      confirmLabel: t('recovery.continue'),
    });
    if (isConfirmed) await replaceUnreadableValue();
  }

  return (
    <RecoveryScreen
      title={t('recovery.loadTitle')}
      message={getErrorMessage(loadError, t)}
      onRetry={loadState}
    >
      {loadError.code === 'unreadableData' && (
        <Button
          variant="text"
          label={t('recovery.continueWithout')}
          onPress={continueWithoutValue}
        />
      )}
    </RecoveryScreen>
  );
}
