import { useLocale } from '../../hooks/useLocale';
import { AppText } from '../AppText';
import { Button } from '../controls/Button';
import { ProgressBar } from '../controls/ProgressBar';

export function TaskProgress({ label, progress, onCancel }) {
  const { t } = useLocale();
  return (
    <>
      <AppText aria-live="polite" variant="label">
        {label}
      </AppText>
      <ProgressBar label={label} progress={progress} />
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}
