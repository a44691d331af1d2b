export const ROLES = {
  estimator: {
    label: 'Estimator',
    description: 'Measures, quotes and invoices, and sees every client.',
  },
  owner: {
    label: 'Owner',
    description: 'Also changes prices, branding, payments and the team.',
  },
};
