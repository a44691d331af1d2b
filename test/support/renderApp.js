import { act, render, screen, waitFor } from '@testing-library/react-native';
import App from '../../App';
import { startFakeServer } from '../../dev/fakeServer/startFakeServer';
import HomeTabs from '../../src/navigation/HomeTabs';
import { saveSession } from '../../src/store/storage/sessionStorage';
import { createFakePlatform } from './createFakePlatform';

const TAB_NAMES = ['Clients', 'Jobs', 'Invoices', 'Settings'];

const openServers = [];

afterEach(async () => {
  await Promise.all(openServers.splice(0).map(server => server.close()));
});

const getNavigation = () => screen.UNSAFE_getByType(HomeTabs).props.navigation;

/** Returns the root stack's routes, the visible one last. */
export const getOpenRoutes = () => getNavigation().getState().routes;

/** Opens a tab or a screen of the signed-in app. */
export const navigateTo = async (route, params) => {
  const navigation = getNavigation();
  await act(async () =>
    TAB_NAMES.includes(route)
      ? navigation.popTo('Home', { screen: route })
      : navigation.navigate(route, params),
  );
};

/** Renders the app on an existing platform, as a launch does, and waits for its first screen. */
export const launchApp = async platform => {
  render(<App platform={platform} />);
  await waitFor(() =>
    expect(screen.queryAllByRole('progressbar').length).toBe(0),
  );
};

/**
 * Renders the whole app against a new fake server, after its first sync.
 * @param {object} [options]
 * @param {'owner' | 'estimator'} [options.role]
 * @param {object} [options.company] Company settings.
 * @param {(server: object) => object} [options.seed] Adds records; its result is returned as `seeded`.
 * @param {string} [options.route] A tab or screen to open.
 * @param {object | ((seeded: object) => object)} [options.params] The route's params.
 * @param {boolean} [options.isSignedIn]
 * @param {object} [options.platformOverrides] Options of createFakePlatform.
 * @param {object} [options.serverOptions] Options of startFakeServer.
 */
export const renderApp = async ({
  role = 'owner',
  company,
  seed,
  route,
  params,
  isSignedIn = true,
  platformOverrides,
  serverOptions,
} = {}) => {
  const server = await startFakeServer(serverOptions);
  openServers.push(server);
  const account = server.seedAccount({ role, company });
  const seeded = await seed?.(server);
  const platform = createFakePlatform({
    apiUrl: server.url,
    ...platformOverrides,
  });
  if (isSignedIn) {
    await saveSession(platform, account);
  }

  await launchApp(platform);
  if (route) {
    await navigateTo(
      route,
      typeof params === 'function' ? params(seeded) : params,
    );
  }
  return { server, platform, account, seeded };
};
