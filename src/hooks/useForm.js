import { useFormik, yupToFormErrors } from 'formik';
import { useRef } from 'react';
import { ValidationError as SchemaError } from 'yup';
import { logUnexpectedError } from '../utils/errors';

// Formik's validationSchema replaces '' with undefined, which the server does not.
const findSchemaErrors = (schema, values) => {
  try {
    schema?.validateSync(values, { abortEarly: false });
    return {};
  } catch (error) {
    if (!SchemaError.isError(error)) {
      throw error;
    }
    return yupToFormErrors(error);
  }
};

/**
 * Returns a Formik bag for `<Form>`. `onSubmit` receives the values as cast by
 * `schema`. If it throws, `error.errors` become field errors and
 * `form.status` becomes `{ error, fieldNames }`.
 */
const useForm = ({ schema, validate, onSubmit, ...formikOptions }) => {
  const isSubmitting = useRef(false);

  const submitValues = async (values, helpers) => {
    helpers.setStatus(undefined);
    try {
      await onSubmit(schema ? schema.cast(values) : values, helpers);
    } catch (error) {
      logUnexpectedError(error);
      const fieldErrors = error.errors ?? [];
      fieldErrors.forEach(({ field, message }) =>
        helpers.setFieldError(field, message),
      );
      helpers.setStatus({
        error,
        fieldNames: fieldErrors.map(({ field }) => field),
      });
    }
  };

  const form = useFormik({
    validate: values => ({
      ...findSchemaErrors(schema, values),
      ...validate?.(values),
    }),
    validateOnBlur: false,
    onSubmit: submitValues,
    ...formikOptions,
  });

  const submitOnce = async () => {
    if (!isSubmitting.current) {
      isSubmitting.current = true;
      await form.submitForm().finally(() => {
        isSubmitting.current = false;
      });
    }
  };

  return { ...form, submitForm: submitOnce };
};

export default useForm;
