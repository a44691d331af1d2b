import CreateCompanyScreen from '../../screens/auth/CreateCompanyScreen';
import JoinCompanyScreen from '../../screens/auth/JoinCompanyScreen';

// JoinCompany is also an auth route, so it stays open while it signs the user up.
export default {
  CreateCompany: CreateCompanyScreen,
  JoinCompany: JoinCompanyScreen,
};
