import ChipGroup from '../ChipGroup';
import FieldFrame from './FieldFrame';
import useFormField from './useFormField';

const ChipField = ({ name, label, hint, style, ...groupProps }) => {
  const field = useFormField(name);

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
        onChange={field.setValue}
        {...groupProps}
      />
    </FieldFrame>
  );
};

export default ChipField;
