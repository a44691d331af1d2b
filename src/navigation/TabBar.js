import { StyleSheet } from 'react-native';
import BottomBar from '../components/screen/BottomBar';
import { spacing } from '../constants/theme';
import CreateButton from './CreateButton';
import TabButton from './TabButton';

const TAB_ICONS = {
  Clients: 'account-multiple',
  Jobs: 'clipboard-text',
  Invoices: 'receipt-text',
  Settings: 'cog',
};

const TabBar = ({ state, navigation }) => {
  const tabs = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      label={route.name}
      icon={TAB_ICONS[route.name]}
      isSelected={index === state.index}
      onPress={() => navigation.navigate(route.name)}
    />
  ));
  const middleIndex = tabs.length / 2;

  return (
    <BottomBar
      gap={0}
      align="flex-start"
      minimumPadding={spacing.sm}
      style={styles.tabs}
    >
      {tabs.slice(0, middleIndex)}
      <CreateButton />
      {tabs.slice(middleIndex)}
    </BottomBar>
  );
};

const styles = StyleSheet.create({
  tabs: { paddingTop: 0, paddingHorizontal: spacing.xs },
});

export default TabBar;
