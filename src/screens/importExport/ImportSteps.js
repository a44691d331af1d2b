import { useEffect } from 'react';
import { formatCount } from '../../../backend/domain/formatting';
import {
  Button,
  EmptyState,
  ErrorNotice,
  Screen,
  SkeletonRows,
} from '../../components';
import { getErrorMessage, isRetryable } from '../../utils/errors';
import ImportCounts from './ImportCounts';
import ImportPreview from './ImportPreview';
import ImportProgress from './ImportProgress';
import ImportSummary from './ImportSummary';
import { countChanges, IMPORT_TYPES } from './transferTypes';
import useImportRequest from './useImportRequest';
import usePickCsvFile from './usePickCsvFile';

/** Takes one file through checking, preview, saving and summary. */
const ImportSteps = ({ importType, file }) => {
  const { title, recordName } = IMPORT_TYPES[importType];
  const pickCsvFile = usePickCsvFile();
  const { sendFile: checkFile, ...dryRun } = useImportRequest({
    importType,
    file,
    isDryRun: true,
  });
  const { sendFile: saveFile, ...saving } = useImportRequest({
    importType,
    file,
    isDryRun: false,
  });

  useEffect(() => {
    checkFile();
  }, [checkFile]);

  const pickButton = (
    <Button
      isWide
      needsConnection
      label="Choose another file"
      onPress={() => pickCsvFile(importType)}
    />
  );

  if (dryRun.error) {
    return (
      <Screen title={title} footer={pickButton}>
        <EmptyState
          icon="file-alert-outline"
          title="Couldn’t read this file"
          message={getErrorMessage(dryRun.error)}
        >
          {isRetryable(dryRun.error) && (
            <Button variant="surface" label="Retry" onPress={checkFile} />
          )}
        </EmptyState>
      </Screen>
    );
  }

  if (!dryRun.result) {
    return (
      <Screen title={title}>
        <ImportProgress
          uploadedFraction={dryRun.uploadedFraction}
          processingLabel="Checking your file…"
          hint="Nothing is saved yet."
        />
        <SkeletonRows />
      </Screen>
    );
  }

  if (saving.result) {
    return <ImportSummary importType={importType} result={saving.result} />;
  }

  const rowCountText = formatCount(dryRun.result.rowCount, 'row');
  const changeCount = countChanges(dryRun.result);
  const importButton = (
    <Button
      isWide
      needsConnection
      label={`Import ${formatCount(changeCount, recordName)}`}
      isWorking={saving.isRunning}
      onPress={saveFile}
    />
  );

  return (
    <Screen
      title={title}
      subtitle={`${rowCountText} in this file`}
      footer={changeCount > 0 ? importButton : pickButton}
    >
      <ErrorNotice error={saving.error} onRetry={saveFile} />
      {saving.isRunning ? (
        <>
          <ImportProgress
            uploadedFraction={saving.uploadedFraction}
            processingLabel={`Saving ${rowCountText}…`}
            hint="A large file can take a minute. Your team can keep working."
          />
          <ImportCounts result={dryRun.result} recordName={recordName} />
        </>
      ) : (
        <ImportPreview importType={importType} result={dryRun.result} />
      )}
    </Screen>
  );
};

export default ImportSteps;
