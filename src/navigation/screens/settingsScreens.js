import AccountScreen from '../../screens/settings/account/AccountScreen';
import BrandingScreen from '../../screens/settings/branding/BrandingScreen';
import RemindersScreen from '../../screens/settings/RemindersScreen';
import TaxScreen from '../../screens/settings/TaxScreen';
import TeamScreen from '../../screens/settings/team/TeamScreen';

export default {
  Branding: BrandingScreen,
  Tax: TaxScreen,
  Reminders: RemindersScreen,
  Team: TeamScreen,
  Account: AccountScreen,
};
