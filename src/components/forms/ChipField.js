import ChipGroup from '../ChipGroup';
import FieldFrame from './FieldFrame';
import useFormField from './useFormField';

const ChipField = ({ name, label, hint, onChange, style, ...groupProps }) => {
  const field = useFormField(name);

  const changeValue = value => {
    field.setValue(value);
    onChange?.(value);
  };

  return (
    <FieldFrame
      ref={field.frameRef}
      label={label}
      hint={hint}
      error={field.error}
      style={style}
    >
      <ChipGroup
        label={label}
        value={field.value}
        onChange={changeValue}
        {...groupProps}
      />
    </FieldFrame>
  );
};

export default ChipField;
