import { useFormikContext } from 'formik';
import { useState } from 'react';
import { STANDARD_LABELS } from '../../../backend/domain/labels';
import { ChipGroup, FieldFrame, TextField } from '../../components';

const CUSTOM_VALUE = '';

const FIXED_OPTIONS = [
  { value: null, label: 'None' },
  ...STANDARD_LABELS.map(({ label, name, color }) => ({
    value: label,
    label: name,
    swatchColor: color,
  })),
];

/** The measurement label for which a service or package is suggested. */
const LabelField = () => {
  const { values, setFieldValue } = useFormikContext();
  const [isCustom, setIsCustom] = useState(
    FIXED_OPTIONS.every(({ value }) => value !== values.label),
  );

  const selectLabel = label => {
    setIsCustom(label === CUSTOM_VALUE);
    setFieldValue('label', label);
  };

  return (
    <>
      <FieldFrame label="Suggest it for">
        <ChipGroup
          label="Suggest it for"
          options={[
            ...FIXED_OPTIONS,
            { value: CUSTOM_VALUE, label: 'Your own label' },
          ]}
          value={isCustom ? CUSTOM_VALUE : values.label}
          onChange={selectLabel}
        />
      </FieldFrame>
      {isCustom && (
        <TextField
          name="label"
          label="Label"
          hint="Spell it as you do on the map."
        />
      )}
    </>
  );
};

export default LabelField;
