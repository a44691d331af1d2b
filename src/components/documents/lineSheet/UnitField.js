import { useFormikContext } from 'formik';
import { changeUnit } from '../../../../backend/domain/lineBuilding';
import { getUnitName, UNITS } from '../../../../backend/domain/units';
import SelectField from '../../forms/SelectField';

const UNIT_OPTIONS = UNITS.map(unit => ({
  value: unit,
  label: getUnitName(unit),
}));

/** The unit of a line or price item. `shapes` are the ones that a line links to. */
const UnitField = ({ shapes = [] }) => {
  const { values, setValues } = useFormikContext();
  return (
    <SelectField
      name="unit"
      label="Unit"
      options={UNIT_OPTIONS}
      onChange={unit => setValues(changeUnit(values, unit, shapes))}
    />
  );
};

export default UnitField;
