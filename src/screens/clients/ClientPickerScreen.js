import { useCallback } from 'react';
import { ActionSheet, Button, Screen } from '../../components';
import ClientList from './list/ClientList';
import ClientSearchField from './list/ClientSearchField';
import FirstClientPrompt from './list/FirstClientPrompt';
import useClientSearch from './list/useClientSearch';
import { startNextAction } from './startNextAction';
import useEstimateStart from './useEstimateStart';

const ClientPickerScreen = ({ navigation, route }) => {
  const { nextAction } = route.params;
  const search = useClientSearch();
  const { startEstimate, propertySheetProps } = useEstimateStart();
  const startInvoice = useCallback(
    entry => startNextAction(navigation, { nextAction, clientId: entry.id }),
    [navigation, nextAction],
  );
  const addClient = () =>
    navigation.navigate('ClientForm', {
      nextAction,
      initialName: search.unmatchedName,
    });

  return (
    <Screen
      title={`New ${nextAction}`}
      subtitle="Who is it for?"
      isScrollable={false}
      headerContent={<ClientSearchField search={search} />}
      footer={
        <Button isWide label="New client" icon="plus" onPress={addClient} />
      }
    >
      <ClientList
        search={search}
        onSelect={nextAction === 'estimate' ? startEstimate : startInvoice}
        onAdd={addClient}
        emptyState={<FirstClientPrompt />}
      />
      <ActionSheet {...propertySheetProps} />
    </Screen>
  );
};

export default ClientPickerScreen;
