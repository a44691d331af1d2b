export const IMPORT_TYPES = {
  clients: {
    title: 'Import clients',
    hint: 'From Jobber, QuickBooks, Yardbook, Google Contacts or your own spreadsheet',
    icon: 'account-multiple-plus-outline',
    recordName: 'client',
    updateHint:
      'Clients you already have only gain missing details and properties. Nothing is overwritten.',
    destination: {
      label: 'View clients',
      route: 'Home',
      params: { screen: 'Clients' },
    },
  },
  'price-items': {
    title: 'Import price list',
    hint: 'Any spreadsheet with Name and Price columns',
    icon: 'tag-plus-outline',
    recordName: 'item',
    updateHint:
      'Items you already have take the prices in this file. Existing estimates keep theirs.',
    destination: { label: 'View price list', route: 'PriceList' },
  },
};

export const EXPORT_TYPES = {
  clients: { title: 'Clients', icon: 'account-multiple-outline' },
  'price-items': { title: 'Price list', icon: 'tag-outline' },
  invoices: { title: 'Invoices', icon: 'receipt-text-outline' },
  payments: { title: 'Payments', icon: 'cash-multiple' },
};

export const countChanges = result => result.createdCount + result.updatedCount;
