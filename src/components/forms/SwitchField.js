import FieldFrame from './FieldFrame';
import SwitchRow from './SwitchRow';
import useFormField from './useFormField';

const SwitchField = ({ name, style, ...rowProps }) => {
  const field = useFormField(name);
  return (
    <FieldFrame ref={field.frameRef} error={field.error} style={style}>
      <SwitchRow
        value={Boolean(field.value)}
        onChange={field.setValue}
        {...rowProps}
      />
    </FieldFrame>
  );
};

export default SwitchField;
