import TextField from '../forms/TextField';

const CompanyNameField = () => (
  <TextField
    name="name"
    label="Company name"
    autoCapitalize="words"
    textContentType="organizationName"
  />
);

export default CompanyNameField;
