import { useNavigation } from '@react-navigation/native';
import { usePlatform } from '../../platform/PlatformContext';

/** Returns `pickCsvFile(importType)`, which opens the chosen file's preview. */
const usePickCsvFile = () => {
  const navigation = useNavigation();
  const { files, createId } = usePlatform();

  return async importType => {
    const file = await files.pickCsvFile();
    if (file) {
      // Every picked file is copied to the same path, so its URI cannot identify it.
      navigation.navigate('ImportFile', {
        importType,
        file,
        selectionId: createId(),
      });
    }
  };
};

export default usePickCsvFile;
