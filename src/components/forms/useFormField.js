import { useField, useFormikContext } from 'formik';
import { useContext, useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { RevealContext } from '../screen/ScrollArea';
import { FieldRegistryContext } from './Form';

/** Binds a control to the form value at `name`. `validate` returns an error message or undefined. */
const useFormField = (name, validate) => {
  const form = useFormikContext();
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField({
    name,
    validate,
  });
  const fields = useContext(FieldRegistryContext);
  const revealView = useContext(RevealContext);
  const frameRef = useRef(null);
  const inputRef = useRef(null);

  useEffect(() => {
    const field = { name, frameRef, inputRef };
    fields.add(field);
    return () => fields.delete(field);
  }, [fields, name]);

  const focusNextInput = () => {
    const inputs = [...fields]
      .map(field => field.inputRef.current)
      .filter(Boolean);
    const nextInput = inputs[inputs.indexOf(inputRef.current) + 1];
    if (nextInput) {
      nextInput.focus();
    } else {
      Keyboard.dismiss();
    }
  };

  const isErrorVisible =
    typeof error === 'string' && (touched || form.submitCount > 0);

  return {
    value,
    error: isErrorVisible ? error : undefined,
    frameRef,
    inputRef,
    setValue,
    markTouched: () => setTouched(true, false),
    revealField: () => revealView(frameRef),
    focusNextInput,
    submitForm: form.submitForm,
  };
};

export default useFormField;
