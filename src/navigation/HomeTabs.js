import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ClientsScreen from '../screens/clients/ClientsScreen';
import InvoicesScreen from '../screens/invoices/InvoicesScreen';
import JobsScreen from '../screens/proposals/JobsScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';
import RecordLoadGate from './RecordLoadGate';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

const renderScreenLayout = ({ route, children }) =>
  route.name === 'Clients' ? (
    children
  ) : (
    <RecordLoadGate variant="tab" title={route.name}>
      {children}
    </RecordLoadGate>
  );

const HomeTabs = () => (
  <Tabs.Navigator
    tabBar={renderTabBar}
    screenLayout={renderScreenLayout}
    screenOptions={{ headerShown: false }}
  >
    <Tabs.Screen name="Clients" component={ClientsScreen} />
    <Tabs.Screen name="Jobs" component={JobsScreen} />
    <Tabs.Screen name="Invoices" component={InvoicesScreen} />
    <Tabs.Screen name="Settings" component={SettingsScreen} />
  </Tabs.Navigator>
);

export default HomeTabs;
