import { useCallback } from 'react';
import { Button, Screen } from '../../components';
import { useIsOwner } from '../../store';
import ClientList from './list/ClientList';
import ClientSearchField from './list/ClientSearchField';
import FirstClientPrompt from './list/FirstClientPrompt';
import useClientSearch from './list/useClientSearch';

const ClientsScreen = ({ navigation }) => {
  const isOwner = useIsOwner();
  const search = useClientSearch();
  const openClient = useCallback(
    entry => navigation.navigate('ClientDetail', { clientId: entry.id }),
    [navigation],
  );
  const addClient = () =>
    navigation.navigate('ClientForm', { initialName: search.unmatchedName });

  return (
    <Screen
      variant="tab"
      title="Clients"
      isScrollable={false}
      headerActions={
        <Button
          label="Add client"
          icon="plus"
          variant="surface"
          size="small"
          onPress={addClient}
        />
      }
      headerContent={<ClientSearchField search={search} />}
    >
      <ClientList
        search={search}
        onSelect={openClient}
        onAdd={addClient}
        emptyState={
          <FirstClientPrompt>
            <Button label="Add client" onPress={addClient} />
            {isOwner && (
              <Button
                label="Import from a spreadsheet"
                variant="text"
                size="small"
                onPress={() => navigation.navigate('ImportExport')}
              />
            )}
          </FirstClientPrompt>
        }
      />
    </Screen>
  );
};

export default ClientsScreen;
