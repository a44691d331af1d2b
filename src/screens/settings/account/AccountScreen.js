import {
  accountSchema,
  passwordChangeSchema,
} from '../../../../backend/domain/accountSchemas';
import {
  Avatar,
  Card,
  FormSheet,
  ListRow,
  PasswordField,
  Screen,
  TextField,
} from '../../../components';
import { sizes } from '../../../constants/theme';
import useDisclosure from '../../../hooks/useDisclosure';
import useToast from '../../../hooks/useToast';
import { useActions, useApi, useSession } from '../../../store';
import DeleteAccountSheet from './DeleteAccountSheet';

const AccountScreen = () => {
  const api = useApi();
  const { updateAccount } = useActions();
  const { user } = useSession();
  const showToast = useToast();
  const nameSheet = useDisclosure();
  const passwordSheet = useDisclosure();
  const deletionSheet = useDisclosure();

  const saveName = async values => {
    await updateAccount(values);
    showToast('Name saved');
  };

  const savePassword = async values => {
    await api.changePassword(values);
    showToast('Password changed');
  };

  return (
    <Screen title="Account" hasOverlap>
      <Card variant="rows">
        <ListRow
          title={user.displayName}
          subtitle={user.email}
          leading={<Avatar name={user.displayName} size={sizes.logo} />}
        />
      </Card>
      <Card variant="rows">
        <ListRow
          icon="account-edit-outline"
          title="Change name"
          hasChevron
          onPress={nameSheet.open}
        />
        <ListRow
          icon="lock-outline"
          title="Change password"
          hasChevron
          onPress={passwordSheet.open}
        />
      </Card>
      <Card variant="rows">
        <ListRow
          icon="trash-can-outline"
          title="Delete account"
          isDestructive
          onPress={deletionSheet.open}
        />
      </Card>
      <FormSheet
        isVisible={nameSheet.isOpen}
        title="Change name"
        initialValues={{ displayName: user.displayName }}
        schema={accountSchema}
        needsConnection
        onSubmit={saveName}
        onClose={nameSheet.close}
      >
        <TextField
          name="displayName"
          label="Your name"
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="go"
        />
      </FormSheet>
      <FormSheet
        isVisible={passwordSheet.isOpen}
        title="Change password"
        initialValues={{ currentPassword: '', newPassword: '' }}
        schema={passwordChangeSchema}
        needsConnection
        onSubmit={savePassword}
        onClose={passwordSheet.close}
      >
        <PasswordField name="currentPassword" label="Current password" />
        <PasswordField
          name="newPassword"
          label="New password"
          isNew
          hint="At least 8 characters. Your other phones will be signed out."
          returnKeyType="go"
        />
      </FormSheet>
      <DeleteAccountSheet
        isVisible={deletionSheet.isOpen}
        onClose={deletionSheet.close}
      />
    </Screen>
  );
};

export default AccountScreen;
