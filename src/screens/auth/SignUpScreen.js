import { signUpSchema } from '../../../backend/domain/accountSchemas';
import { Button, Card, Form, Screen } from '../../components';
import useForm from '../../hooks/useForm';
import useUnsavedGuard from '../../hooks/useUnsavedGuard';
import { useActions } from '../../store';
import NewAccountFields, { NEW_ACCOUNT_VALUES } from './NewAccountFields';

const SignUpScreen = () => {
  const { signUp } = useActions();
  const form = useForm({
    initialValues: NEW_ACCOUNT_VALUES,
    schema: signUpSchema,
    onSubmit: values => signUp(values),
  });
  useUnsavedGuard(form.dirty);

  return (
    <Screen
      title="Create an account"
      subtitle="Next, you’ll set up your company"
      hasOverlap
      hasSyncBanner={false}
      footer={
        <Button
          isWide
          label="Create account"
          onPress={form.submitForm}
          isWorking={form.isSubmitting}
        />
      }
    >
      <Card>
        <Form form={form}>
          <NewAccountFields />
        </Form>
      </Card>
    </Screen>
  );
};

export default SignUpScreen;
