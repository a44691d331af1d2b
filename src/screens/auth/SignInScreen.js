import { StyleSheet } from 'react-native';
import { signInSchema } from '../../../backend/domain/accountSchemas';
import { Button, Card, Form, Notice, PasswordField } from '../../components';
import { spacing } from '../../constants/theme';
import useForm from '../../hooks/useForm';
import { useActions, useSession } from '../../store';
import AccountEmailField from './AccountEmailField';
import WelcomeFrame from './WelcomeFrame';

const SIGN_OUT_MESSAGES = {
  expired: 'You were signed out. Sign in again to pick up where you left off.',
  membership_ended: 'You’re no longer on that company’s team.',
};

const SignInScreen = ({ navigation }) => {
  const { signIn } = useActions();
  const { signOutReason } = useSession();
  const form = useForm({
    initialValues: { email: '', password: '' },
    schema: signInSchema,
    onSubmit: values => signIn(values),
  });

  return (
    <WelcomeFrame
      title="Yardmark"
      message="Measure it, quote it and get paid before you leave the driveway."
    >
      <Card>
        <Form form={form} title="Sign in">
          {Boolean(signOutReason) && (
            <Notice
              variant="warning"
              message={SIGN_OUT_MESSAGES[signOutReason]}
            />
          )}
          <AccountEmailField />
          <PasswordField
            returnKeyType="go"
            labelAction={
              <Button
                label="Forgot password?"
                variant="text"
                size="small"
                onPress={() =>
                  navigation.navigate('ForgotPassword', {
                    email: form.values.email,
                  })
                }
                style={styles.labelLink}
              />
            }
          />
          <Button
            label="Sign in"
            onPress={form.submitForm}
            isWorking={form.isSubmitting}
          />
        </Form>
      </Card>
      <Button
        label="Create an account"
        variant="surface"
        onPress={() => navigation.navigate('SignUp')}
      />
      <Button
        label="Join your team with an invite code"
        variant="text"
        size="small"
        onPress={() => navigation.navigate('JoinCompany')}
      />
    </WelcomeFrame>
  );
};

const styles = StyleSheet.create({
  labelLink: { marginVertical: -spacing.md, paddingHorizontal: 0 },
});

export default SignInScreen;
