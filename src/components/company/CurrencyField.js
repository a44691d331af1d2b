import { CURRENCY_CODES } from '../../../backend/domain/currencies';
import SelectField from '../forms/SelectField';

const COMMON_CURRENCY_NAMES = {
  USD: 'US dollar',
  CAD: 'Canadian dollar',
  AUD: 'Australian dollar',
  NZD: 'New Zealand dollar',
  GBP: 'British pound',
  EUR: 'Euro',
};

const CURRENCY_OPTIONS = CURRENCY_CODES.map(code => ({
  value: code,
  label: [code, COMMON_CURRENCY_NAMES[code]].filter(Boolean).join(' · '),
}));

const CurrencyField = fieldProps => (
  <SelectField
    name="currency"
    label="Currency"
    options={CURRENCY_OPTIONS}
    {...fieldProps}
  />
);

export default CurrencyField;
