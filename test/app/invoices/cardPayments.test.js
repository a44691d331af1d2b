import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import { pressButton, setConnected } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { expectText } from '../estimates/estimateFixtures';

const renderCardPayments = ({
  status = 'not_connected',
  accountOverride,
  ...options
} = {}) =>
  renderApp({
    route: 'CardPayments',
    seed: server => {
      server.updateCompany({ paymentAccountStatus: status });
      if (accountOverride) {
        server.overrideRoute('GET /payment-account', accountOverride);
      }
    },
    ...options,
  });

test.each([
  ['not_connected', 'Connect Stripe'],
  ['needs_details', 'Continue setup'],
])('opens onboarding in the browser when %s', async (status, buttonName) => {
  const { server } = await renderCardPayments({ status });

  await pressButton(buttonName);

  await waitFor(() =>
    expect(Linking.openURL).toHaveBeenCalledWith(
      `${server.url}/payment-account/return`,
    ),
  );
});

test('asks for the country when the currency does not imply one', async () => {
  await renderCardPayments({ company: { currency: 'EUR' } });

  await pressButton('Connect Stripe');

  await expectText('Choose a country.');
});

test('shows Connected on return from the browser', async () => {
  const { server } = await renderCardPayments({ status: 'needs_details' });
  const [, notifyAppState] = AppState.addEventListener.mock.lastCall;

  server.updateCompany({ paymentAccountStatus: 'connected' });
  await act(async () => notifyAppState('active'));

  await expectText('Clients can pay by card');
});

test('keeps the last status and explains when the processor is down', async () => {
  await renderCardPayments({
    status: 'connected',
    accountOverride: { status: 503, detail: 'Stripe is not responding.' },
  });

  await expectText('Stripe is not responding.');
  await expectText('Connected');
});

test('explains when the server has no processor', async () => {
  await renderCardPayments({
    accountOverride: {
      body: { status: 'not_connected', isProcessorConfigured: false },
    },
  });

  await expectText('Card payments aren’t set up');
  expect(screen.queryByText('Connect Stripe')).toBeNull();
});

test('is read-only for an estimator', async () => {
  await renderCardPayments({ role: 'estimator' });

  await expectText('Only an owner can change card payments.');
  expect(screen.queryByText('Connect Stripe')).toBeNull();
});

test('needs a connection to connect', async () => {
  const { platform } = await renderCardPayments();

  await setConnected(platform, false);

  await expectText('Connect Stripe · Needs connection');
});
