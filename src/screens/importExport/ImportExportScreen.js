import {
  Card,
  EmptyState,
  Notice,
  Screen,
  SectionHeading,
} from '../../components';
import { usePlatform } from '../../platform/PlatformContext';
import { useActions, useIsOwner } from '../../store';
import TransferRow from './TransferRow';
import { EXPORT_TYPES, IMPORT_TYPES } from './transferTypes';
import usePickCsvFile from './usePickCsvFile';

const TITLE = 'Import and export';

const ImportExportScreen = () => {
  const isOwner = useIsOwner();
  const { exportCsv } = useActions();
  const { share } = usePlatform();
  const pickCsvFile = usePickCsvFile();

  if (!isOwner) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="lock-outline"
          title="Only an owner can import or export"
          message="Ask an owner to bring in your clients or price list. They then show up on your phone too."
        />
      </Screen>
    );
  }

  return (
    <Screen title={TITLE}>
      <SectionHeading title="Import" />
      <Card variant="rows">
        {Object.entries(IMPORT_TYPES).map(
          ([importType, { title, hint, icon }]) => (
            <TransferRow
              key={importType}
              title={title}
              hint={hint}
              icon={icon}
              actionIcon="chevron-right"
              onPress={() => pickCsvFile(importType)}
            />
          ),
        )}
      </Card>
      <Notice message="Choose a CSV file. You see a preview before anything is saved, and importing twice adds no duplicates." />

      <SectionHeading title="Export as CSV" />
      <Card variant="rows">
        {Object.entries(EXPORT_TYPES).map(([exportType, { title, icon }]) => (
          <TransferRow
            key={exportType}
            title={title}
            label={`Export ${title.toLowerCase()}`}
            icon={icon}
            actionIcon="tray-arrow-down"
            onPress={async () => share.shareFile(await exportCsv(exportType))}
          />
        ))}
      </Card>
    </Screen>
  );
};

export default ImportExportScreen;
