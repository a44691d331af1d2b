import { useField, useFormikContext } from 'formik';
import {
  useContext,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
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
  const [nextInputRef, setNextInputRef] = useState(null);

  // A form's fields render together, so registering on every render keeps them in tree order.
  useLayoutEffect(() => {
    const field = { name, frameRef, inputRef };
    fields.add(field);
    return () => fields.delete(field);
  });

  useEffect(() => {
    const inputRefs = [...fields]
      .map(field => field.inputRef)
      .filter(ref => ref.current);
    setNextInputRef(inputRefs[inputRefs.indexOf(inputRef) + 1] ?? null);
  }, [fields, form]);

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
    hasNextInput: nextInputRef !== null,
    focusNextInput: () =>
      nextInputRef ? nextInputRef.current.focus() : Keyboard.dismiss(),
    submitForm: form.submitForm,
  };
};

export default useFormField;
