import ClientDetailScreen from '../../screens/clients/ClientDetailScreen';
import ClientFormScreen from '../../screens/clients/ClientFormScreen';
import ClientPickerScreen from '../../screens/clients/ClientPickerScreen';

export default {
  ClientDetail: ClientDetailScreen,
  ClientForm: ClientFormScreen,
  ClientPicker: ClientPickerScreen,
};
