import ImportExportScreen from '../../screens/importExport/ImportExportScreen';
import ImportFileScreen from '../../screens/importExport/ImportFileScreen';

export default {
  ImportExport: ImportExportScreen,
  ImportFile: ImportFileScreen,
};
