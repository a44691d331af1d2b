import ForgotPasswordScreen from '../../screens/auth/ForgotPasswordScreen';
import JoinCompanyScreen from '../../screens/auth/JoinCompanyScreen';
import SignInScreen from '../../screens/auth/SignInScreen';
import SignUpScreen from '../../screens/auth/SignUpScreen';

export default {
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  ForgotPassword: ForgotPasswordScreen,
  JoinCompany: JoinCompanyScreen,
};
