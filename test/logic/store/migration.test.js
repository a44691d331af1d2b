import { createHeadlessPlatform } from '../../support/createHeadlessPlatform';
import FORMAT_1_VALUES from './format1.json';
import { launchPhone } from './storeFixtures';
import { saveSession } from '../../../src/store/storage/sessionStorage';

const { sessionUser: user } = FORMAT_1_VALUES;

/** Returns a phone's storage as release 1.0.0 left it, with a draft edit pending. */
const createFormat1Platform = async () => {
  const platform = createHeadlessPlatform();
  for (const [key, value] of Object.entries(FORMAT_1_VALUES)) {
    await platform.storage.setItem(key, JSON.stringify(value));
  }
  await platform.keychain.saveToken('token');
  return platform;
};

test('format 1 opens with its clients', async () => {
  const phone = await launchPhone(await createFormat1Platform());

  expect(phone.getRecords('clients')).toMatchObject([
    { name: 'Oak Ridge HOA' },
  ]);
});

test('format 1 opens with its unsynced edit applied to the stored draft', async () => {
  const phone = await launchPhone(await createFormat1Platform());

  expect(phone.getRecords('proposals')).toMatchObject([
    { number: 'P-0001', notes: 'Front only' },
  ]);
});

test('format 1 opens with its shapes', async () => {
  const phone = await launchPhone(await createFormat1Platform());
  const [property] = phone.getRecords('properties');

  expect(await phone.loadChildren('measurements', property.id)).toMatchObject([
    { label: 'turf' },
  ]);
});

test('format 1 that was kept at sign-out opens at the next sign-in', async () => {
  const platform = await createFormat1Platform();
  const company = FORMAT_1_VALUES[`users/${user.id}/company`];

  await saveSession(platform, { token: 'new token', user, company });

  expect((await launchPhone(platform)).getRecords('clients')).toHaveLength(1);
});

test('an interrupted migration loses no record', async () => {
  const platform = await createFormat1Platform();
  jest
    .spyOn(platform.openStorage(`proposals-${user.id}`), 'setMany')
    .mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await launchPhone(platform);

  const phone = await launchPhone(platform);

  expect(phone.getRecords('proposals')).toMatchObject([{ number: 'P-0001' }]);
});

test('the migration leaves no second copy of a record', async () => {
  const platform = await createFormat1Platform();

  await launchPhone(platform);

  expect(await platform.listStoredKeys()).toHaveLength(
    Object.keys(FORMAT_1_VALUES).length,
  );
});
