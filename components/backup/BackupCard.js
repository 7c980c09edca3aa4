import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOperations, useServices } from '../../hooks/useAppContext';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useLocale } from '../../hooks/useLocale';
import { spacing } from '../../styles/tokens';
import { rethrowAs } from '../../utils/AppError';
import { getErrorMessage } from '../../utils/errorMessage';
import { AppText } from '../AppText';
import { Button } from '../controls/Button';
import { Toggle } from '../controls/Toggle';
import { UploadIcon } from '../icons';
import { Notice } from '../layout/Notice';
import { TaskCard } from './TaskCard';
import { TaskProgress } from './TaskProgress';

function SizeEstimate({ shouldIncludePhotos }) {
  const { t, formatter } = useLocale();
  const { estimateBackup } = useOperations();
  const { value: estimate, hasFailed } = useAsyncValue(
    useCallback(
      () => estimateBackup({ shouldIncludePhotos }),
      [estimateBackup, shouldIncludePhotos],
    ),
  );

  function getText() {
    if (hasFailed) return t('common.sizeUnknown');
    if (!estimate) return t('common.measuring');
    const size = formatter.formatByteCount(estimate.byteCount);
    return t('backup.estimate', { size, count: estimate.fileCount });
  }

  return (
    <AppText aria-live="polite" variant="caption" tone="textTertiary">
      {getText()}
    </AppText>
  );
}

/** The share sheet does not say whether a file was saved, so neither does this. */
function BackupResult({ result, onShare }) {
  const { t, formatter } = useLocale();
  const { files, unreadableCount } = result;

  function getShareLabel({ firstDate, lastDate }) {
    if (files.length === 1) return t('backup.shareAgain');
    const [from, to] = [firstDate, lastDate].map(formatter.formatShortDate);
    return t('backup.sharePart', { from, to });
  }

  return (
    <>
      <Notice message={t('backup.ready', { count: files.length })} />
      {unreadableCount > 0 && (
        <Notice kind="warning" message={t('backup.unreadable', { count: unreadableCount })} />
      )}
      {files.map((file) => (
        <Button
          key={file.uri}
          variant="secondary"
          label={getShareLabel(file)}
          onPress={() => onShare(file)}
        />
      ))}
    </>
  );
}

/** `tasks` is the screen's useCancellableTask. A change of `dataVersion` renews the estimate. */
export function BackupCard({ tasks: { task, failure, runTask, cancelTask }, dataVersion }) {
  const { t } = useLocale();
  const { backupFiles } = useServices();
  const { createBackup } = useOperations();
  const [shouldIncludePhotos, setShouldIncludePhotos] = useState(true);
  const [result, setResult] = useState(null);

  function shareFile(file) {
    return backupFiles.shareFile(file.uri).catch(rethrowAs('shareFailed'));
  }

  async function saveBackup() {
    setResult(null);
    const newResult = await runTask('backup', (options) =>
      createBackup({ ...options, shouldIncludePhotos }),
    );
    setResult(newResult);
    if (newResult?.files.length === 1) await shareFile(newResult.files[0]);
  }

  return (
    <TaskCard heading={t('backup.heading')} description={t('backup.description')}>
      <View style={styles.option}>
        <View style={styles.optionText}>
          <AppText variant="strong">{t('backup.includePhotos')}</AppText>
          <SizeEstimate key={dataVersion} shouldIncludePhotos={shouldIncludePhotos} />
        </View>
        <Toggle
          label={t('backup.includePhotos')}
          isOn={shouldIncludePhotos}
          isDisabled={task !== null}
          onChange={setShouldIncludePhotos}
        />
      </View>
      {failure?.name === 'backup' && (
        <Notice kind="error" message={getErrorMessage(failure.error, t)} />
      )}
      {task?.name === 'backup' ? (
        <TaskProgress label={t('backup.writing')} progress={task.progress} onCancel={cancelTask} />
      ) : (
        <Button
          icon={UploadIcon}
          label={t('backup.save')}
          isDisabled={task !== null}
          onPress={saveBackup}
        />
      )}
      {result && <BackupResult result={result} onShare={shareFile} />}
    </TaskCard>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  optionText: { flex: 1 },
});
