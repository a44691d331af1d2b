import { formatCount } from '../../../backend/domain/formatting';
import { ListRow } from '../../components';
import useAsyncAction from '../../hooks/useAsyncAction';
import useConfirmation from '../../hooks/useConfirmation';
import { useActions, useSyncStatus } from '../../store';

const getConfirmation = pendingCount =>
  pendingCount > 0
    ? {
        title: 'Sign out with unsynced work?',
        message: `${formatCount(pendingCount, 'change hasn’t', 'changes haven’t')} reached your team. Your work stays on this phone and syncs the next time you sign in here.`,
        confirmLabel: 'Sign out anyway',
      }
    : {
        title: 'Sign out?',
        message: 'You’ll need a connection to sign back in.',
        confirmLabel: 'Sign out',
        isDestructive: false,
      };

const SignOutRow = () => {
  const { signOut } = useActions();
  const { pendingCount } = useSyncStatus();
  const requestConfirmation = useConfirmation();

  const { runAction } = useAsyncAction(async () => {
    if (await requestConfirmation(getConfirmation(pendingCount))) {
      await signOut();
    }
  });

  return (
    <ListRow icon="logout" title="Sign out" hasChevron onPress={runAction} />
  );
};

export default SignOutRow;
