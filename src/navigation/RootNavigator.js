import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import useSavedImageCleanup from '../components/imagery/useSavedImageCleanup';
import ConfirmationProvider from '../components/sheets/ConfirmationProvider';
import SheetHost from '../components/sheets/SheetHost';
import { colors } from '../constants/theme';
import LaunchScreen from '../screens/auth/LaunchScreen';
import { useSession } from '../store';
import RecordLoadGate from './RecordLoadGate';
import { SCREENS_BY_SESSION_STATUS } from './routes';

const RootStack = createStackNavigator();

const LINKING = {
  prefixes: ['yardmark://'],
  config: {
    initialRouteName: 'Home',
    screens: { CardPayments: 'card-payments' },
  },
};

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.page,
  },
};

const renderScreenLayout = ({ route, children }) =>
  route.name === 'Home' ? (
    children
  ) : (
    <RecordLoadGate title="Opening…">{children}</RecordLoadGate>
  );

const RootNavigator = () => {
  const { status } = useSession();
  const isMotionReduced = useReducedMotion();
  useSavedImageCleanup();

  if (status === 'loading') {
    return <LaunchScreen />;
  }
  return (
    <NavigationContainer
      linking={LINKING}
      theme={NAVIGATION_THEME}
      fallback={<LaunchScreen />}
    >
      <SheetHost>
        <ConfirmationProvider resetKey={status}>
          <RootStack.Navigator
            // On Android a map that is attached again redraws outdated outlines.
            detachInactiveScreens={false}
            screenLayout={renderScreenLayout}
            screenOptions={{
              headerShown: false,
              cardStyle: styles.card,
              ...(isMotionReduced && { animation: 'none' }),
            }}
          >
            {Object.entries(SCREENS_BY_SESSION_STATUS[status]).map(
              ([name, component]) => (
                <RootStack.Screen
                  key={name}
                  name={name}
                  component={component}
                />
              ),
            )}
          </RootStack.Navigator>
        </ConfirmationProvider>
      </SheetHost>
    </NavigationContainer>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1 },
});

export default RootNavigator;
