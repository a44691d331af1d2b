import { FormikProvider, getIn } from 'formik';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { getErrorMessage } from '../../utils/errors';
import AppText from '../AppText';
import ErrorNotice from '../ErrorNotice';
import Stack from '../Stack';
import { RevealContext } from '../screen/ScrollArea';

/** A Set of `{ name, frameRef, inputRef }`, one per mounted field, in tree order. */
export const FieldRegistryContext = createContext(new Set());

/** `form` comes from `useForm`. A failed submit scrolls to its first error and announces it. */
const Form = ({ form, title, gap = spacing.lg, children }) => {
  const [fields] = useState(() => new Set());
  const noticeRef = useRef(null);
  const revealView = useContext(RevealContext);

  const { error, fieldNames = [] } = form.status ?? {};
  const isErrorUnderField = [...fields].some(field =>
    fieldNames.includes(field.name),
  );

  const revealFirstError = useEffectEvent(() => {
    const invalidField = [...fields].find(field =>
      getIn(form.errors, field.name),
    );
    revealView(invalidField?.frameRef ?? noticeRef);
    const message = invalidField
      ? getIn(form.errors, invalidField.name)
      : error && getErrorMessage(error);
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  });

  useEffect(() => {
    if (form.submitCount > 0 && !form.isSubmitting) {
      revealFirstError();
    }
  }, [form.submitCount, form.isSubmitting]);

  return (
    <FormikProvider value={form}>
      <FieldRegistryContext value={fields}>
        <Stack gap={gap}>
          {Boolean(title) && (
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
          )}
          {error && !isErrorUnderField && (
            <View ref={noticeRef} collapsable={false}>
              <ErrorNotice error={error} onRetry={form.submitForm} />
            </View>
          )}
          {children}
        </Stack>
      </FieldRegistryContext>
    </FormikProvider>
  );
};

export default Form;
