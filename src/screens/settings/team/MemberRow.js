import { Avatar, ListRow, OverflowMenu } from '../../../components';
import useConfirmation from '../../../hooks/useConfirmation';
import useToast from '../../../hooks/useToast';
import { useApi, useIsOwner, useSession } from '../../../store';
import { ROLES } from './roles';

const MemberRow = ({ member, onChanged }) => {
  const api = useApi();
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

  const actions = [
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
        !isSelf && (
          <OverflowMenu
            variant="plain"
            label={`Manage ${displayName}`}
            title={displayName}
            actions={actions}
          />
        )
      }
    />
  );
};

export default MemberRow;
