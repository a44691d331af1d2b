import TextField from './TextField';

const EmailField = ({ name = 'email', label = 'Email', ...fieldProps }) => (
  <TextField
    name={name}
    label={label}
    inputMode="email"
    autoCapitalize="none"
    autoCorrect={false}
    {...fieldProps}
  />
);

export default EmailField;
