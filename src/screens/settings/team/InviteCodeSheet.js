import { StyleSheet, View } from 'react-native';
import { AppText, Button, IconButton, Sheet } from '../../../components';
import { colors, radii, spacing } from '../../../constants/theme';
import useAsyncAction from '../../../hooks/useAsyncAction';
import useConfirmation from '../../../hooks/useConfirmation';
import useToast from '../../../hooks/useToast';
import { usePlatform } from '../../../platform/PlatformContext';
import { useApi, useCompany } from '../../../store';
import { formatShortDate } from '../../../utils/relativeTime';

const describeInvite = ({ email, expiresAt }) =>
  `${email ? `Emailed to ${email}. ` : ''}The code works once, until ${formatShortDate(expiresAt)}.`;

/** `invite` is null while the sheet is closed. */
const InviteCodeSheet = ({ invite, onClose, onRevoked }) => {
  const api = useApi();
  const company = useCompany();
  const { clipboard, share } = usePlatform();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  const copyCode = async () => {
    await clipboard.copyText(invite.inviteCode);
    showToast('Invite code copied');
  };

  const shareCode = () =>
    share.shareText(
      `Join ${company.name} on Yardmark. Open the app, tap “Join your team with an invite code” and enter ${invite.inviteCode}`,
    );

  const revocation = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Revoke this invite?',
      message: `The code ${invite.inviteCode} will stop working.`,
      confirmLabel: 'Revoke',
    });
    if (isConfirmed) {
      await api.revokeInvite(invite.id);
      onClose();
      showToast('Invite revoked');
      await onRevoked();
    }
  });

  return (
    <Sheet
      isVisible={invite !== null}
      title="Invite code"
      headerAction={
        <IconButton
          icon="trash-can-outline"
          label="Revoke invite"
          variant="danger"
          isWorking={revocation.isWorking}
          onPress={revocation.runAction}
        />
      }
      onClose={onClose}
      footer={
        <>
          <Button
            label="Copy"
            icon="content-copy"
            variant="tonal"
            onPress={copyCode}
          />
          <Button
            isWide
            label="Share code"
            icon="share-variant"
            onPress={shareCode}
          />
        </>
      }
    >
      {invite && (
        <>
          <View style={styles.code}>
            <AppText
              selectable
              variant="amount"
              color="primaryText"
              align="center"
            >
              {invite.inviteCode}
            </AppText>
          </View>
          <AppText color="textSecondary" align="center">
            {describeInvite(invite)}
          </AppText>
        </>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  code: {
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.tint,
  },
});

export default InviteCodeSheet;
