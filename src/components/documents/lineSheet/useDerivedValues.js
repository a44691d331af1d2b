import { useFormikContext } from 'formik';
import { useEffect } from 'react';

/** Keeps the form's quantity, or the price of a visit, equal to what the linked shapes give. */
const useDerivedValues = pricedLine => {
  const { values, setFieldValue } = useFormikContext();
  const field = values.unit === 'visit' ? 'unitPrice' : 'qty';
  const derivedValue = pricedLine?.measuredValue ? pricedLine[field] : null;
  const isStale =
    derivedValue !== null && derivedValue !== (values[field] ?? 0);

  useEffect(() => {
    if (isStale) {
      setFieldValue(field, derivedValue);
    }
  }, [isStale, field, derivedValue, setFieldValue]);
};

export default useDerivedValues;
