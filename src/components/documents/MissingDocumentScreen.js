import { useNavigation, useRoute } from '@react-navigation/native';
import { useRecordFetch } from '../../store';
import Button from '../Button';
import EmptyState from '../EmptyState';
import ErrorNotice from '../ErrorNotice';
import SkeletonRows from '../SkeletonRows';
import Screen from '../screen/Screen';
import { DOCUMENT_TYPES } from './documentTypes';

const DeletedState = ({ type }) => {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="file-remove"
      title={`This ${DOCUMENT_TYPES[type].draftNoun} isn’t here`}
      message="It may have been deleted by someone on your team."
    >
      <Button label="Go back" onPress={() => navigation.goBack()} />
    </EmptyState>
  );
};

const DocumentFetch = ({ type, id }) => {
  const { isLoading, error, fetchRecord } = useRecordFetch(type, id);
  if (isLoading) {
    return <SkeletonRows count={4} />;
  }
  return error ? (
    <ErrorNotice error={error} onRetry={fetchRecord} />
  ) : (
    <DeletedState type={type} />
  );
};

/** Shown while the store lacks the route's document. Sync leaves old ones out, so it is fetched first. */
const MissingDocumentScreen = ({ type }) => {
  const { title, idParam } = DOCUMENT_TYPES[type];
  const id = useRoute().params[idParam];
  return (
    <Screen title={title}>
      {id ? (
        <DocumentFetch type={type} id={id} />
      ) : (
        <DeletedState type={type} />
      )}
    </Screen>
  );
};

export default MissingDocumentScreen;
