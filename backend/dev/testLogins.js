export const TEST_LOGINS = [
  {
    role: 'owner',
    displayName: 'Dana Whitfield',
    email: 'owner@northfield.test',
    password: 'northfield-owner',
  },
  {
    role: 'estimator',
    displayName: 'Marco Reyes',
    email: 'estimator@northfield.test',
    password: 'northfield-estimator',
  },
];
