import { EmailField } from '../../components';

/** The user's own email, which password managers fill in as the user name. */
const AccountEmailField = fieldProps => (
  <EmailField
    icon="email-outline"
    placeholder="you@company.com"
    autoComplete="email"
    textContentType="username"
    {...fieldProps}
  />
);

export default AccountEmailField;
