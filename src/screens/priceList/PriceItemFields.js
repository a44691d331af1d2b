import { useFormikContext } from 'formik';
import { View } from 'react-native';
import {
  Icon,
  ListRow,
  NumberField,
  SwitchField,
  TextField,
} from '../../components';
import FieldRow from '../../components/documents/lineSheet/FieldRow';
import QuantityRuleFields from '../../components/documents/lineSheet/QuantityRuleFields';
import UnitCostField from '../../components/documents/lineSheet/UnitCostField';
import UnitField from '../../components/documents/lineSheet/UnitField';
import VisitRateFields from '../../components/documents/lineSheet/VisitRateFields';
import useDisclosure from '../../hooks/useDisclosure';
import { useCompany } from '../../store';
import LabelField from './LabelField';

const PriceItemFields = ({ isNew }) => {
  const { currency } = useCompany();
  const { values, errors } = useFormikContext();
  const moreOptions = useDisclosure();
  const isVisit = values.unit === 'visit';

  return (
    <>
      <TextField name="name" label="Name" autoFocus={isNew} />
      <FieldRow>
        {!values.visitPricing && (
          <NumberField name="unitPrice" label="Price" currency={currency} />
        )}
        <UnitField />
      </FieldRow>
      {isVisit && <VisitRateFields currency={currency} />}
      {moreOptions.isOpen ? (
        <>
          <LabelField />
          {(!isVisit || errors.quantityRule) && <QuantityRuleFields />}
          <FieldRow>
            <NumberField
              name="defaultQty"
              label={isVisit ? 'Usual visits' : 'Usual quantity'}
            />
            <UnitCostField currency={currency} />
          </FieldRow>
          <View>
            <SwitchField name="isTaxable" label="Taxable" />
            <SwitchField name="active" label="Offer in estimates" />
          </View>
        </>
      ) : (
        <ListRow
          title="More options"
          subtitle="Measuring, your cost and tax"
          icon="tune-variant"
          trailing={<Icon name="chevron-down" color="textMuted" />}
          onPress={moreOptions.open}
        />
      )}
    </>
  );
};

export default PriceItemFields;
