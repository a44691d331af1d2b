import FieldFrame from './FieldFrame';
import TextBox from './TextBox';

const SUBMITTING_RETURN_KEYS = ['go', 'send'];

/** A labelled text box with the focus and return-key behavior of `field`, from `useFormField`. */
const BoundTextBox = ({
  field,
  label,
  labelAction,
  hint,
  style,
  returnKeyType = field.hasNextInput ? 'next' : 'done',
  onBlur,
  children = null,
  ...inputProps
}) => {
  const returnKeyProps = {
    returnKeyType,
    submitBehavior: 'submit',
    onSubmitEditing: SUBMITTING_RETURN_KEYS.includes(returnKeyType)
      ? field.submitForm
      : field.focusNextInput,
  };

  return (
    <FieldFrame
      ref={field.frameRef}
      label={label}
      labelAction={labelAction}
      hint={hint}
      error={field.error}
      style={style}
    >
      <TextBox
        ref={field.inputRef}
        label={label}
        hasError={Boolean(field.error)}
        onFocus={field.revealField}
        onBlur={() => {
          // A field left blank is reported at submit, not while moving through the form.
          if (inputProps.value !== '') {
            field.markTouched();
          }
          onBlur?.();
        }}
        {...(inputProps.multiline ? {} : returnKeyProps)}
        {...inputProps}
      />
      {children}
    </FieldFrame>
  );
};

export default BoundTextBox;
