import { useState } from 'react';
import { formatCount } from '../../../../backend/domain/formatting';
import {
  Avatar,
  Button,
  Card,
  ErrorNotice,
  ListRow,
  Notice,
  Screen,
  SectionHeading,
  SkeletonRows,
} from '../../../components';
import useDisclosure from '../../../hooks/useDisclosure';
import { useCachedQuery, useIsOnline, useIsOwner } from '../../../store';
import { formatShortDate } from '../../../utils/relativeTime';
import OwnerOnlyNotice from '../OwnerOnlyNotice';
import InviteCodeSheet from './InviteCodeSheet';
import InviteFormSheet from './InviteFormSheet';
import MemberRow from './MemberRow';
import { ROLES } from './roles';
import useMembers from './useMembers';

const TeamScreen = () => {
  const isOwner = useIsOwner();
  const isOnline = useIsOnline();
  const { members, ...memberQuery } = useMembers();
  const inviteQuery = useCachedQuery('invites', api => api.listInvites(), {
    isEnabled: isOwner,
  });
  const inviteForm = useDisclosure();
  const [openInvite, setOpenInvite] = useState(null);
  const invites = (isOwner && inviteQuery.data?.items) || [];
  const ownerCount = members?.filter(({ role }) => role === 'owner').length;
  const error = isOnline && (memberQuery.error ?? inviteQuery.error);

  const refreshTeam = () =>
    Promise.all([
      memberQuery.reloadQuery(),
      isOwner && inviteQuery.reloadQuery(),
    ]);

  const showNewInvite = invite => {
    setOpenInvite(invite);
    inviteQuery.reloadQuery();
  };

  return (
    <Screen
      title="Team"
      subtitle={members && formatCount(members.length, 'person', 'people')}
      onRefresh={refreshTeam}
      footer={
        isOwner && (
          <Button
            isWide
            needsConnection
            label="Invite"
            icon="account-plus"
            onPress={inviteForm.open}
          />
        )
      }
    >
      {!isOwner && <OwnerOnlyNotice subject="the team" />}
      <ErrorNotice error={error} onRetry={refreshTeam} />
      {!members && !isOnline && (
        <Notice message="The team list loads when you’re back online." />
      )}
      {!members && isOnline && !error && <SkeletonRows count={3} />}
      {members && (
        <Card variant="rows">
          {members.map(member => (
            <MemberRow
              key={member.id}
              member={member}
              ownerCount={ownerCount}
              onChanged={memberQuery.reloadQuery}
            />
          ))}
        </Card>
      )}
      {invites.length > 0 && (
        <>
          <SectionHeading title="Open invites" />
          <Card variant="rows">
            {invites.map(invite => (
              <ListRow
                key={invite.id}
                title={invite.email ?? invite.inviteCode}
                subtitle={`${ROLES[invite.role].label} · Expires ${formatShortDate(invite.expiresAt)}`}
                leading={
                  <Avatar
                    icon={
                      invite.email
                        ? 'email-outline'
                        : 'ticket-confirmation-outline'
                    }
                    tone="neutral"
                  />
                }
                hasChevron
                onPress={() => setOpenInvite(invite)}
              />
            ))}
          </Card>
        </>
      )}
      <InviteFormSheet
        isVisible={inviteForm.isOpen}
        onClose={inviteForm.close}
        onCreated={showNewInvite}
      />
      <InviteCodeSheet
        invite={openInvite}
        onClose={() => setOpenInvite(null)}
        onRevoked={inviteQuery.reloadQuery}
      />
    </Screen>
  );
};

export default TeamScreen;
