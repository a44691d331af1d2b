import { Avatar, ListRow, OverflowMenu } from '../../../components';
import useConfirmation from '../../../hooks/useConfirmation';
import useToast from '../../../hooks/useToast';
import { useActions, useApi, useIsOwner, useSession } from '../../../store';
import { ROLES } from './roles';

const MemberRow = ({ member, ownerCount, onChanged }) => {
  const api = useApi();
  const { syncRecords } = useActions();
  const isOwner = useIsOwner();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const isSelf = useSession().user.id === member.id;
  const { displayName } = member;
  const otherRole = member.role === 'owner' ? 'estimator' : 'owner';

  const changeRole = async () => {
    await api.updateMember(member.id, { role: otherRole });
    await onChanged();
    showToast(`${displayName} is now an ${otherRole}`);
  };

  const requestRemoval = async () => {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${displayName}?`,
      message:
        'They’ll be signed out right away, and work they haven’t synced will be lost. Their name stays on past notes.',
      confirmLabel: 'Remove from team',
    });
    if (isConfirmed) {
      await api.removeMember(member.id);
      await onChanged();
      showToast(`${displayName} was removed`);
    }
  };

  const requestStepDown = async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Step down to estimator?',
      message:
        'You won’t be able to change prices, branding, payments or the team. Only another owner can undo this.',
      confirmLabel: 'Step down',
    });
    if (isConfirmed) {
      await api.updateMember(member.id, { role: 'estimator' });
      // The signed-in user's own role arrives with the sync.
      await Promise.all([syncRecords(), onChanged()]);
      showToast('You’re now an estimator');
    }
  };

  const stepDownAction = {
    label: 'Step down to estimator',
    hint: ROLES.estimator.description,
    icon: 'account-arrow-down',
    needsConnection: true,
    onPress: requestStepDown,
  };

  const teammateActions = [
    {
      label: `Make ${otherRole}`,
      hint: ROLES[otherRole].description,
      icon: 'account-switch',
      needsConnection: true,
      onPress: changeRole,
    },
    {
      label: 'Remove from team',
      icon: 'account-remove',
      isDestructive: true,
      needsConnection: true,
      onPress: requestRemoval,
    },
  ];

  return (
    <ListRow
      title={isSelf ? `${displayName} (you)` : displayName}
      subtitle={`${ROLES[member.role].label} · ${member.email}`}
      leading={<Avatar name={displayName} />}
      trailing={
        isOwner &&
        (!isSelf || ownerCount > 1) && (
          <OverflowMenu
            variant="plain"
            label={`Manage ${displayName}`}
            title={displayName}
            actions={isSelf ? [stepDownAction] : teammateActions}
          />
        )
      }
    />
  );
};

export default MemberRow;
