import { PasswordField, TextField } from '../../components';
import AccountEmailField from './AccountEmailField';

export const NEW_ACCOUNT_VALUES = { displayName: '', email: '', password: '' };

const NewAccountFields = () => (
  <>
    <TextField
      name="displayName"
      label="Your name"
      icon="account-outline"
      autoComplete="name"
      autoCapitalize="words"
    />
    <AccountEmailField />
    <PasswordField isNew hint="At least 8 characters." returnKeyType="go" />
  </>
);

export default NewAccountFields;
