import { Notice } from '../../components';
import ColumnPreview from './ColumnPreview';
import ImportCounts from './ImportCounts';
import OmittedRows from './OmittedRows';
import { countChanges, IMPORT_TYPES } from './transferTypes';

const ImportPreview = ({ importType, result }) => {
  const { recordName, updateHint } = IMPORT_TYPES[importType];
  return (
    <>
      {countChanges(result) === 0 && (
        <Notice message="This file has nothing new to import." />
      )}
      <ImportCounts result={result} recordName={recordName} />
      {result.updatedCount > 0 && <Notice message={updateHint} />}
      <OmittedRows result={result} />
      <ColumnPreview columns={result.columns} />
    </>
  );
};

export default ImportPreview;
