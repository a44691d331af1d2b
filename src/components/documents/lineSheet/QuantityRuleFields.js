import { useFormikContext } from 'formik';
import {
  getConversionFields,
  getMeasurementBasis,
} from '../../../../backend/domain/quantities';
import { getUnitName } from '../../../../backend/domain/units';
import ChipGroup from '../../ChipGroup';
import FieldFrame from '../../forms/FieldFrame';
import NumberField from '../../forms/NumberField';
import FieldRow from './FieldRow';

const FIELD_PROPS = {
  depthInches: { label: 'Depth', suffix: 'in' },
  tonsPerCubicYard: { label: 'Tons per yd³' },
  spacingInches: { label: 'Spacing', suffix: 'in' },
  coverageSquareFeet: { label: 'One covers', suffix: 'sq ft' },
  wastePct: { label: 'Waste', suffix: '%', placeholder: '0' },
};

// An area is counted either by spacing or by coverage; typing one clears the other.
const COUNT_FIELDS = ['spacingInches', 'coverageSquareFeet'];

const BASIS_OPTIONS = [
  { value: 'area', label: 'Across the area' },
  { value: 'perimeter', label: 'Around the edge' },
];

/** The `quantityRule` fields that apply to the unit of a line or price item, and any that is invalid. */
const QuantityRuleFields = () => {
  const { values, errors, setFieldValue } = useFormikContext();
  const basis = getMeasurementBasis(values);
  const isCounted = values.unit === 'each';
  const conversionFields =
    isCounted && basis === 'area' ? COUNT_FIELDS : getConversionFields(values);

  const visibleFields = Object.keys(FIELD_PROPS).filter(
    field =>
      [...conversionFields, 'wastePct'].includes(field) ||
      errors.quantityRule?.[field],
  );

  const updateRule = fields =>
    setFieldValue('quantityRule', { ...values.quantityRule, ...fields });

  const handleChange = (field, value) => {
    if (COUNT_FIELDS.includes(field)) {
      updateRule({
        spacingInches: null,
        coverageSquareFeet: null,
        [field]: value,
      });
    }
  };

  return (
    <>
      {isCounted && basis !== 'length' && (
        <FieldFrame label="Counted">
          <ChipGroup
            label="Counted"
            options={BASIS_OPTIONS}
            value={basis}
            onChange={measurementBasis => updateRule({ measurementBasis })}
          />
        </FieldFrame>
      )}
      <FieldRow>
        {visibleFields.map(field => (
          <NumberField
            key={field}
            name={`quantityRule.${field}`}
            onChange={value => handleChange(field, value)}
            {...FIELD_PROPS[field]}
          />
        ))}
        <NumberField
          name="quantityRule.roundingIncrement"
          label="Round up to"
          suffix={getUnitName(values.unit)}
        />
      </FieldRow>
    </>
  );
};

export default QuantityRuleFields;
