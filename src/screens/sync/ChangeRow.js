import { useNavigation } from '@react-navigation/native';
import { Avatar, ListRow } from '../../components';
import { formatTimeAgo } from '../../utils/relativeTime';
import useChangeDescription from './useChangeDescription';

// With any other problem the record, or its client, is gone or read-only.
const EDITABLE_PROBLEM_KINDS = ['conflict', 'editedBeforeDeletion'];

const getVerb = ({ value, attempt, edits }) => {
  if (!value) {
    return 'Deleted';
  }
  return (attempt ?? edits[0]).base ? 'Edited' : 'Added';
};

const ChangeRow = ({ change }) => {
  const navigation = useNavigation();
  const { icon, title, context, editorRoute } = useChangeDescription(change);
  const canOpen = change.problem
    ? EDITABLE_PROBLEM_KINDS.includes(change.problem.kind)
    : Boolean(change.value);
  const history = `${getVerb(change)} ${formatTimeAgo(change.updatedAt)}`;

  return (
    <ListRow
      leading={
        <Avatar icon={icon} tone={change.problem ? 'warning' : 'tint'} />
      }
      title={title}
      subtitle={[context, history].filter(Boolean).join(' · ')}
      hasChevron={canOpen}
      onPress={canOpen ? () => navigation.navigate(...editorRoute) : undefined}
    />
  );
};

export default ChangeRow;
