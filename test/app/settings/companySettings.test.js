import { screen } from '@testing-library/react-native';
import { createFakeFile } from '../../support/createFakePlatform';
import { holdRequests } from '../../support/holdRequests';
import {
  fillField,
  pressButton,
  pressControl,
  selectOption,
  setConnected,
} from '../../support/interactions';
import { getOpenRoutes, navigateTo, renderApp } from '../../support/renderApp';

const LOGO_FILE = createFakeFile({
  name: 'logo.png',
  type: 'image/png',
  content: 'pixels',
});

const saveSettings = async () => {
  await pressButton('Save');
  await screen.findByText(/ saved$/);
};

test('sends only the settings that changed', async () => {
  const { server } = await renderApp({ route: 'Branding' });
  await pressControl('radio', 'Clay');
  await fillField('Terms', 'Net 30.');

  await saveSettings();

  expect(
    server.requests.find(request => request.method === 'PATCH').body,
  ).toEqual({ brandColor: '#C2410C', terms: 'Net 30.' });
});

test('saves a corrected time zone', async () => {
  const { server } = await renderApp({ route: 'Branding' });
  await selectOption('Time zone', 'Mountain time');

  await saveSettings();

  expect(server.getCompany().timeZone).toBe('America/Denver');
});

test('rejects an incomplete color code', async () => {
  await renderApp({ route: 'Branding' });
  await fillField('Color code', '#12');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter a color like #1E3A5F.',
  );
});

test('saves an uploaded logo', async () => {
  const { server, platform } = await renderApp({ route: 'Branding' });
  server.overrideRoute('POST /media', {
    status: 201,
    body: { url: '/media/new.png' },
  });
  platform.files.pickImage.mockResolvedValue(LOGO_FILE);
  await pressButton('Upload logo');
  await screen.findByText('Change logo');

  await saveSettings();

  expect(server.getCompany().logoUrl).toBe('/media/new.png');
});

test('does not save while the logo is uploading', async () => {
  const { server, platform } = await renderApp({ route: 'Branding' });
  holdRequests(server, 'POST /media');
  platform.files.pickImage.mockResolvedValue(LOGO_FILE);

  await pressButton('Upload logo');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('keeps the previous logo when the server rejects the image', async () => {
  const { server, platform } = await renderApp({
    route: 'Branding',
    company: { logoUrl: '/media/old.png' },
  });
  server.overrideRoute('POST /media', {
    status: 422,
    errors: [{ field: 'file', message: 'That image is damaged.' }],
  });
  platform.files.pickImage.mockResolvedValue(LOGO_FILE);
  await pressButton('Change logo');
  await screen.findByText('That image is damaged.');
  await fillField('Terms', 'Net 30.');

  await saveSettings();

  expect(server.getCompany().logoUrl).toBe('/media/old.png');
});

test('explains a denied photo permission', async () => {
  const { platform } = await renderApp({ route: 'Branding' });
  platform.files.pickImage.mockRejectedValue(
    Object.assign(new Error('Denied'), { code: 'permission' }),
  );

  await pressButton('Upload logo');

  expect(await screen.findByText(/Allow photo access/)).toBeOnTheScreen();
});

test('shows a locked currency as text', async () => {
  await renderApp({ route: 'Branding', company: { isCurrencyLocked: true } });

  expect(screen.getByText(/^USD, locked/)).toBeOnTheScreen();
});

test('shows the saved tax rate in Settings', async () => {
  await renderApp({ route: 'Settings' });
  await pressButton('Tax');
  await fillField('Tax rate', '7.25');

  await saveSettings();

  expect(await screen.findByText('7.25%')).toBeOnTheScreen();
});

test('a slow save leaves a screen opened meanwhile in place', async () => {
  const { server } = await renderApp({ route: 'Tax' });
  const releaseRequests = holdRequests(server, 'PATCH /company');
  await fillField('Tax rate', '5');
  await pressButton('Save');
  await pressButton('Back');
  await pressButton('Discard');
  await navigateTo('Account');

  releaseRequests();
  await screen.findByText('Tax saved');

  expect(getOpenRoutes().at(-1).name).toBe('Account');
});

test('rejects a tax rate above 30', async () => {
  await renderApp({ route: 'Tax' });
  await fillField('Tax rate', '31');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter 30 or less.');
});

test('turns reminders off', async () => {
  const { server } = await renderApp({
    route: 'Reminders',
    company: { remindersEnabled: true },
  });
  await pressControl('switch', 'Email reminders to clients');

  await saveSettings();

  expect(server.getCompany().remindersEnabled).toBe(false);
});

test('needs a connection to save a setting', async () => {
  const { platform } = await renderApp({ route: 'Tax' });

  await setConnected(platform, false);

  expect(
    screen.getByRole('button', { name: 'Save · Needs connection' }),
  ).toBeDisabled();
});

test('shows the reason for a 403', async () => {
  const { server } = await renderApp({ route: 'Tax' });
  server.overrideRoute('PATCH /company', {
    status: 403,
    detail: 'Only an owner can do this.',
  });
  await fillField('Tax rate', '5');

  await pressButton('Save');

  expect(
    await screen.findByText('Only an owner can do this.'),
  ).toBeOnTheScreen();
});

test.each(['Branding', 'Tax', 'Reminders', 'Team'])(
  '%s is read-only for an estimator',
  async route => {
    await renderApp({ role: 'estimator', route });

    expect(screen.getByText(/^Only an owner can change/)).toBeOnTheScreen();
    expect(screen.getByRole('button')).toHaveAccessibleName('Back');
  },
);
