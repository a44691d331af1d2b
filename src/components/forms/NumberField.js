import { useState } from 'react';
import {
  formatNumber,
  formatUnitPrice,
} from '../../../backend/domain/formatting';
import {
  getLocaleDecimalSeparator,
  parseNumberInput,
} from '../../../backend/domain/numberInput';
import BoundTextBox from './BoundTextBox';
import useFormField from './useFormField';

const MAX_DECIMAL_COUNT = 10;

const validateNumber = value =>
  Number.isNaN(value) ? 'Enter a number.' : undefined;

/** Omits group separators: deleting the last digit of `1,250` would give 1.25. */
const formatValue = (value, currency) => {
  if (!Number.isFinite(value)) {
    return '';
  }
  const text = currency
    ? formatUnitPrice(value, currency)
    : formatNumber(value, MAX_DECIMAL_COUNT);
  return text
    .replace(/,/g, '')
    .replace(/\.(?=\d+$)/, getLocaleDecimalSeparator());
};

/** Accepts the symbol that formatValue shows, which depends on the phone's locale data. */
const parseText = (text, currency) => {
  const [symbol] = formatValue(0, currency).split('0');
  return parseNumberInput(
    text.startsWith(symbol) ? text.slice(symbol.length) : text,
  );
};

/**
 * The form value is a number, null while blank and NaN while invalid. The
 * parsed value replaces the typed text when the field loses focus.
 */
const NumberField = ({ name, currency, onChange, ...textBoxProps }) => {
  const field = useFormField(name, validateNumber);
  const [typedText, setTypedText] = useState(null);
  const isTypedTextCurrent =
    typedText !== null &&
    Object.is(parseText(typedText, currency), field.value);

  const changeText = text => {
    const value = parseText(text, currency);
    setTypedText(text);
    field.setValue(value);
    onChange?.(value);
  };

  const showParsedValue = () => {
    if (!Number.isNaN(field.value)) {
      setTypedText(null);
    }
  };

  return (
    <BoundTextBox
      field={field}
      value={
        isTypedTextCurrent ? typedText : formatValue(field.value, currency)
      }
      inputMode="decimal"

      selectTextOnFocus
      onChangeText={changeText}
      onBlur={showParsedValue}
      {...textBoxProps}
    />
  );
};

export default NumberField;
