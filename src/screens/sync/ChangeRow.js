import { useNavigation } from '@react-navigation/native';
import { Avatar, ListRow } from '../../components';
import { formatTimeAgo } from '../../utils/relativeTime';
import useChangeDescription from './useChangeDescription';

const getVerb = ({ value, attempt, edits }) => {
  if (!value) {
    return 'Deleted';
  }
  return (attempt ?? edits[0]).base ? 'Edited' : 'Added';
};

const ChangeRow = ({ change }) => {
  const navigation = useNavigation();
  const { icon, title, context, editorRoute } = useChangeDescription(change);
  const canOpen = Boolean(change.value) && !change.problem;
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
