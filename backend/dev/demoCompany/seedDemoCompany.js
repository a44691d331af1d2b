import { randomUUID } from 'node:crypto';
import { createPackageLine } from '../../domain/packages.js';
import { findRecords } from '../../models/records.js';
import { findUser, updateUser } from '../../models/users.js';
import { registerUser } from '../../services/accounts/accounts.js';
import {
  changeCompanySettings,
  registerCompany,
} from '../../services/accounts/companies.js';
import { runCompanyWrite } from '../../services/companyWrite.js';
import { storeImage } from '../../services/media.js';
import { saveRecord } from '../../services/records/editRecords.js';
import { lineItemTemplateResource } from '../../services/records/priceListResources.js';
import { getCurrentInstant } from '../../utils/instants.js';
import { loadDemoNeighborhood } from '../neighborhood/loadDemoNeighborhood.js';
import { TEST_LOGINS } from '../testLogins.js';
import { DEMO_JOBS } from './demoJobs.js';
import { renderDemoLogo } from './renderDemoImages.js';
import { seedDemoJob } from './seedDemoJob.js';

const COMPANY_SETTINGS = {
  name: 'Northfield Landscape Co.',
  currency: 'USD',
  taxRatePct: 8,
  timeZone: 'America/New_York',
  brandColor: '#1E3A5F',
  email: 'office@northfield.test',
  phone: '(614) 555-0100',
  address: '6200 Avery Rd, Dublin, OH 43016',
  terms:
    'Prices include materials, labor and cleanup. We schedule work within two weeks of acceptance, weather permitting. Plants and sod are guaranteed for one season when watered as directed.',
  paymentInstructions:
    'Make checks payable to Northfield Landscape Co., or pay the crew lead on site.',
};

const PATIO_SERVICES = [
  'Pavers',
  'Gravel base',
  'Bedding sand',
  'Edge restraint',
  'Labor',
];

const createPatioPackage = async write => {
  const priceItems = await findRecords(write, 'priceItems', {});
  const items = PATIO_SERVICES.map(name =>
    createPackageLine(priceItems.find(item => item.name === name)),
  );
  await saveRecord(write, lineItemTemplateResource, randomUUID(), {
    name: 'Paver patio',
    label: 'hardscape',
    items: items.map(line =>
      line.unit === 'hour' ? { ...line, qty: 24 } : line,
    ),
  });
};

const createTeam = async database => {
  const [ownerLogin, estimatorLogin] = TEST_LOGINS;
  const { user } = await registerUser(database, ownerLogin);
  const company = await registerCompany(
    { database, user, now: getCurrentInstant() },
    COMPANY_SETTINGS,
  );
  const { user: estimator } = await registerUser(database, estimatorLogin);
  await updateUser(database, estimator.id, {
    companyId: company.id,
    role: estimatorLogin.role,
  });
  return { database, company, user };
};

/** Loads the demo neighborhood and, unless it exists, the demo company. */
export const seedDemoCompany = async ({ dependencies, standIns }) => {
  const lots = await loadDemoNeighborhood(dependencies);
  if (await findUser(dependencies.database, { email: TEST_LOGINS[0].email })) {
    return;
  }
  await dependencies.database.transaction(async database => {
    const scope = await createTeam(database);
    const logoUrl = await storeImage(
      dependencies,
      scope,
      await renderDemoLogo(),
    );
    await runCompanyWrite(scope, write =>
      changeCompanySettings(write, { ...COMPANY_SETTINGS, logoUrl }),
    );
    await runCompanyWrite(scope, standIns.cardProcessor.connectCompany);
    await runCompanyWrite(scope, createPatioPackage);
    for (const job of DEMO_JOBS) {
      const lot = lots.find(({ address }) => address.startsWith(job.address));
      await seedDemoJob(dependencies, scope, job, lot);
    }
  });
};
