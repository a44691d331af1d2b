const SELECTION_ROUTE_NAMES = ['ClientPicker', 'ClientForm'];

/**
 * Opens the first screen of a new estimate or invoice in place of the screens
 * that selected its client.
 * @param {{ nextAction: 'estimate' | 'invoice', clientId: string, propertyId?: string }} selection
 */
export const startNextAction = (
  navigation,
  { nextAction, clientId, propertyId },
) => {
  const earlierRoutes = navigation
    .getState()
    .routes.filter(route => !SELECTION_ROUTE_NAMES.includes(route.name));
  const nextRoute =
    nextAction === 'estimate'
      ? { name: 'Measure', params: { propertyId } }
      : { name: 'InvoiceEditor', params: { clientId } };
  navigation.reset({
    index: earlierRoutes.length,
    routes: [...earlierRoutes, nextRoute],
  });
};
