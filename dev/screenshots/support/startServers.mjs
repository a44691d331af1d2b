import { seedDemoCompany } from '../../../backend/dev/demoCompany/seedDemoCompany.js';
import { startSeededServers } from '../../../test/e2e/support/startServers.mjs';
import { seedReminders } from './seedReminders.mjs';

export default () =>
  startSeededServers(async server => {
    await seedDemoCompany(server);
    await seedReminders(server);
  });
