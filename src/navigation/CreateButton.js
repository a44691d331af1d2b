import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ActionSheet, Icon, Touchable } from '../components';
import { colors, radii, shadows, sizes, spacing } from '../constants/theme';
import useDisclosure from '../hooks/useDisclosure';

/** The tab bar's raised center button. */
const CreateButton = () => {
  const navigation = useNavigation();
  const menu = useDisclosure();

  const actions = [
    {
      label: 'New estimate',
      hint: 'Measure a property and price the job',
      icon: 'clipboard-plus',
      onPress: () =>
        navigation.navigate('ClientPicker', { nextAction: 'estimate' }),
    },
    {
      label: 'New client',
      hint: 'Save a name and an address',
      icon: 'account-plus',
      onPress: () => navigation.navigate('ClientForm'),
    },
    {
      label: 'New invoice',
      hint: 'Bill for work without a proposal',
      icon: 'receipt-text-plus',
      onPress: () =>
        navigation.navigate('ClientPicker', { nextAction: 'invoice' }),
    },
  ];

  return (
    <View style={styles.slot}>
      <Touchable label="Create" onPress={menu.open} style={styles.button}>
        <Icon name="plus" size={sizes.iconLarge} color="onPrimary" />
      </Touchable>
      <ActionSheet
        isVisible={menu.isOpen}
        onClose={menu.close}
        actions={actions}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  slot: { flex: 1, alignItems: 'center', marginTop: -spacing.sm },
  button: {
    width: sizes.createButton,
    height: sizes.createButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    ...shadows.floating,
  },
});

export default CreateButton;
