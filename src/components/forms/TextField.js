import BoundTextBox from './BoundTextBox';
import useFormField from './useFormField';

const TextField = ({ name, ...textBoxProps }) => {
  const field = useFormField(name);
  return (
    <BoundTextBox
      field={field}
      value={field.value ?? ''}
      onChangeText={field.setValue}
      {...textBoxProps}
    />
  );
};

export default TextField;
