import ImportSteps from './ImportSteps';

const ImportFileScreen = ({ route }) => {
  const { importType, file, selectionId } = route.params;
  return <ImportSteps key={selectionId} importType={importType} file={file} />;
};

export default ImportFileScreen;
