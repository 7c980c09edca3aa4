import { useLocale } from '../../hooks/useLocale';
import { AppText } from '../AppText';
import { RowGroup } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import { Notice } from '../layout/Notice';

/** What a backup holds and what a restore would add. `plan` is the result of inspectBackup. */
export function RestorePreview({ plan }) {
  const { t, formatter } = useLocale();
  const { backup, counts, damagedPaths, expiredPhotoCount } = plan;
  return (
    <>
      <AppText variant="strong">
        {t('restore.createdAt', { when: formatter.formatDayAndTime(backup.createdAt) })}
      </AppText>
      <RowGroup>
        {Object.entries(counts).map(([name, { totalCount, addedCount }]) => (
          <ListRow
            key={name}
            title={t(`restore.contents.${name}`)}
            value={t('restore.counts', { totalCount, addedCount })}
          />
        ))}
      </RowGroup>
      {damagedPaths.size > 0 && (
        <Notice kind="warning" message={t('restore.damagedPhotos', { count: damagedPaths.size })} />
      )}
      {expiredPhotoCount > 0 && (
        <Notice kind="warning" message={t('restore.expiredPhotos', { count: expiredPhotoCount })} />
      )}
    </>
  );
}
