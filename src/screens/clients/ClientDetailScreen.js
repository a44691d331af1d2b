import { Button, EmptyState, Screen } from '../../components';
import { useRecord } from '../../store';
import ClientDetail from './detail/ClientDetail';

const ClientDetailScreen = ({ navigation, route }) => {
  const client = useRecord('clients', route.params.clientId);

  return client ? (
    <ClientDetail client={client} />
  ) : (
    <Screen title="Client">
      <EmptyState
        icon="account-off"
        title="This client was deleted"
        message="Their properties and notes were deleted too."
      >
        <Button label="Go back" onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
};

export default ClientDetailScreen;
