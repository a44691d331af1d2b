import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { splitAddress } from '../../utils/text';
import { startNextAction } from './startNextAction';

const nextAction = 'estimate';

const listPropertyActions = (navigation, { client, properties }) => [
  ...properties.map(property => ({
    key: property.id,
    label: splitAddress(property.address).street,
    hint: splitAddress(property.address).locality,
    icon: 'map-marker',
    onPress: () =>
      startNextAction(navigation, { nextAction, propertyId: property.id }),
  })),
  {
    label: 'Add a property',
    icon: 'plus',
    onPress: () =>
      navigation.navigate('ClientForm', {
        clientId: client.id,
        nextAction,
        isAddingProperty: true,
      }),
  },
];

/**
 * `startEstimate({ client, properties })` measures the client's only property,
 * or asks for an address if there is none. Several open `propertySheetProps`,
 * which are for an ActionSheet.
 */
const useEstimateStart = () => {
  const navigation = useNavigation();
  const [actions, setActions] = useState([]);

  const startEstimate = useCallback(
    selection => {
      const propertyActions = listPropertyActions(navigation, selection);
      if (selection.properties.length > 1) {
        setActions(propertyActions);
      } else {
        propertyActions[0].onPress();
      }
    },
    [navigation],
  );

  return {
    startEstimate,
    propertySheetProps: {
      title: 'Which property?',
      isVisible: actions.length > 0,
      actions,
      onClose: () => setActions([]),
    },
  };
};

export default useEstimateStart;
