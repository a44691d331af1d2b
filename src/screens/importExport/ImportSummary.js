import { useNavigation } from '@react-navigation/native';
import { formatCount } from '../../../backend/domain/formatting';
import { Button, EmptyState, Notice, Screen, Stack } from '../../components';
import ImportCounts from './ImportCounts';
import OmittedRows from './OmittedRows';
import { countChanges, IMPORT_TYPES } from './transferTypes';

const ImportSummary = ({ importType, result }) => {
  const navigation = useNavigation();
  const { title, recordName, destination } = IMPORT_TYPES[importType];

  return (
    <Screen
      title={title}
      footer={
        <Button
          isWide
          label={destination.label}
          onPress={() =>
            navigation.popTo(destination.route, destination.params)
          }
        />
      }
    >
      <Stack>
        <EmptyState
          icon="check-bold"
          title={`${formatCount(countChanges(result), recordName)} imported`}
        />
      </Stack>
      <ImportCounts isSaved result={result} recordName={recordName} />
      {result.unlocatedCount > 0 && (
        <Notice
          icon="map-marker-question-outline"
          message={`${formatCount(result.unlocatedCount, 'property is', 'properties are')} not on the map yet. Set the location the first time you measure.`}
        />
      )}
      <OmittedRows result={result} />
    </Screen>
  );
};

export default ImportSummary;
