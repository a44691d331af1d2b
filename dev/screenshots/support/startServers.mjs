import { seedDemoCompany } from '../../../backend/dev/demoCompany/seedDemoCompany.js';
import { startSeededServers } from '../../../test/e2e/support/startServers.mjs';

export default () => startSeededServers(seedDemoCompany);
