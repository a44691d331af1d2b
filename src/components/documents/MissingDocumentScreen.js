import { useNavigation } from '@react-navigation/native';
import Button from '../Button';
import EmptyState from '../EmptyState';
import Screen from '../screen/Screen';
import { DOCUMENT_TYPES } from './documentTypes';

const MissingDocumentScreen = ({ type }) => {
  const navigation = useNavigation();
  return (
    <Screen title="Not found">
      <EmptyState
        icon="file-remove"
        title={`This ${DOCUMENT_TYPES[type].draftNoun} isn’t here`}
        message="It may have been deleted by someone on your team."
      >
        <Button label="Go back" onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
};

export default MissingDocumentScreen;
