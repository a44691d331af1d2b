import { useState } from 'react';
import { passwordResetRequestSchema } from '../../../backend/domain/accountSchemas';
import {
  AppText,
  Button,
  Card,
  EmptyState,
  Form,
  Screen,
} from '../../components';
import useForm from '../../hooks/useForm';
import { useApi } from '../../store';
import AccountEmailField from './AccountEmailField';

const TITLE = 'Reset your password';

const ForgotPasswordScreen = ({ navigation, route }) => {
  const api = useApi();
  const [recipientEmail, setRecipientEmail] = useState(null);
  const form = useForm({
    initialValues: { email: route.params.email },
    schema: passwordResetRequestSchema,
    onSubmit: async ({ email }) => {
      await api.requestPasswordReset({ email });
      setRecipientEmail(email);
    },
  });

  if (recipientEmail) {
    return (
      <Screen
        title={TITLE}
        hasSyncBanner={false}
        footer={
          <Button
            isWide
            label="Back to sign in"
            onPress={() => navigation.goBack()}
          />
        }
      >
        <EmptyState
          icon="email-fast"
          title="Check your email"
          message={`If ${recipientEmail} has an account, a link to choose a new password is on its way.`}
        >
          <Button
            label="Use a different email"
            variant="text"
            size="small"
            onPress={() => setRecipientEmail(null)}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      hasOverlap
      hasSyncBanner={false}
      footer={
        <Button
          isWide
          label="Send reset link"
          onPress={form.submitForm}
          isWorking={form.isSubmitting}
        />
      }
    >
      <Card>
        <Form form={form}>
          <AppText variant="bodyLarge" color="textSecondary">
            Enter the email you sign in with, and we’ll send you a link to
            choose a new password.
          </AppText>
          <AccountEmailField returnKeyType="send" />
        </Form>
      </Card>
    </Screen>
  );
};

export default ForgotPasswordScreen;
