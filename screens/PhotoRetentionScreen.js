import { AppText } from '../components/AppText';
import { RadioGroup } from '../components/controls/RadioGroup';
import { ImageIcon } from '../components/icons';
import { Notice } from '../components/layout/Notice';
import { Screen, ScrollContent } from '../components/layout/Screen';
import { Section } from '../components/layout/Section';
import { PHOTO_RETENTION_OPTIONS } from '../constants/settings';
import { useAppState, useOperations } from '../hooks/useAppContext';
import { useAsyncValue } from '../hooks/useAsyncValue';
import { useFeedback } from '../hooks/useFeedback';
import { useLocale } from '../hooks/useLocale';

function PhotoUsage() {
  const { t, formatter } = useLocale();
  const { value: usage, hasFailed } = useAsyncValue(useOperations().measurePhotos);

  function getText() {
    if (hasFailed) return t('common.sizeUnknown');
    if (!usage) return t('common.measuring');
    const size = formatter.formatByteCount(usage.byteCount);
    return t('retention.usage', { count: usage.photoCount, size });
  }

  return <Notice icon={ImageIcon} title={getText()} />;
}

export function PhotoRetentionScreen() {
  const { t } = useLocale();
  const { setPhotoRetention } = useOperations();
  const { confirmAction } = useFeedback();
  const retentionDays = useAppState((state) => state.settings.photoRetentionDays);
  const photoRevision = useAppState((state) => state.photoRevision);
  const getPeriodLabel = (days) => t(`retention.periods.${days ?? 'always'}`);

  function changePeriod(days) {
    return setPhotoRetention(days, (count) =>
      confirmAction({
        title: t('retention.confirmTitle', { count }),
        message: t('retention.confirmMessage', { period: getPeriodLabel(days) }),
        confirmLabel: t('common.delete'),
      }),
    );
  }

  return (
    <Screen title={t('retention.title')}>
      <ScrollContent>
        <PhotoUsage key={photoRevision} />
        <Section>
          <RadioGroup
            label={t('retention.title')}
            options={PHOTO_RETENTION_OPTIONS.map((value) => ({
              value,
              label: getPeriodLabel(value),
            }))}
            value={retentionDays}
            onChange={changePeriod}
          />
          <AppText variant="caption" tone="textSecondary">
            {t('retention.explanation')}
          </AppText>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
