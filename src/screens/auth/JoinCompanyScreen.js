import {
  inviteAcceptanceSchema,
  signUpSchema,
} from '../../../backend/domain/accountSchemas';
import {
  Button,
  Card,
  Form,
  Notice,
  Screen,
  TextField,
} from '../../components';
import useForm from '../../hooks/useForm';
import useUnsavedGuard from '../../hooks/useUnsavedGuard';
import { useActions, useSession } from '../../store';
import NewAccountFields, { NEW_ACCOUNT_VALUES } from './NewAccountFields';

const newMemberSchema = inviteAcceptanceSchema.concat(signUpSchema);

const JoinCompanyScreen = ({ navigation }) => {
  const { signUp, joinCompany } = useActions();
  const { status, user } = useSession();
  const hasAccount = status !== 'signedOut';

  const form = useForm({
    initialValues: { inviteCode: '', ...NEW_ACCOUNT_VALUES },
    schema: hasAccount ? inviteAcceptanceSchema : newMemberSchema,
    onSubmit: async ({ inviteCode, ...account }) => {
      if (!hasAccount) {
        await signUp(account);
      }
      await joinCompany({ inviteCode });
    },
  });
  useUnsavedGuard(form.dirty);

  const leaveScreen = () =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.replace(hasAccount ? 'CreateCompany' : 'SignIn');

  return (
    <Screen
      title="Join your team"
      hasOverlap
      hasSyncBanner={false}
      onBack={leaveScreen}
      footer={
        <Button
          isWide
          label="Join team"
          onPress={form.submitForm}
          isWorking={form.isSubmitting}
        />
      }
    >
      <Card>
        <Form form={form}>
          <TextField
            name="inviteCode"
            label="Invite code"
            icon="ticket-confirmation-outline"
            hint="Your company’s owner makes one under Settings, Team."
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType={hasAccount ? 'go' : 'next'}
          />
          {hasAccount ? (
            <Notice
              icon="account-check-outline"
              message={`You’re signed in as ${user.email}.`}
            />
          ) : (
            <NewAccountFields />
          )}
        </Form>
      </Card>
    </Screen>
  );
};

export default JoinCompanyScreen;
