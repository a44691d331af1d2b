import { screen, waitFor } from '@testing-library/react-native';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import { expectText, seedProperty, seedProposal } from './estimateFixtures';

const seedJobs = server => {
  seedProposal(
    server,
    seedProperty(server, { name: 'Oak Ridge HOA', address: '1420 Birch Ln' }),
    { status: 'sent' },
  );
  seedProposal(server, seedProperty(server, { name: 'Café Lumière' }), {
    status: 'accepted',
  });
  seedProposal(server, seedProperty(server, { name: 'Maple Duplex' }));
};

const renderJobs = (seed = seedJobs) => renderApp({ route: 'Jobs', seed });

const expectListedNumbers = numbers =>
  waitFor(() =>
    expect(
      screen
        .getAllByText(/^P-\d+/)
        .map(({ props }) => props.children.slice(0, 6)),
    ).toEqual(numbers),
  );

const searchJobs = async query => {
  await pressButton('Search');
  await fillField('Search client, address or number', query);
};

test('prompts for the first estimate', async () => {
  await renderJobs(() => {});

  await expectText('No estimates yet — start one from a client.');
});

test('filters by status', async () => {
  await renderJobs();

  await pressControl('radio', 'Accepted');

  await expectListedNumbers(['P-0002']);
});

test('filters by pressing a summary card', async () => {
  await renderJobs();

  await pressButton('$778');

  await expectListedNumbers(['P-0001']);
});

test.each([
  ['client name without accents', 'cafe', 'P-0002'],
  ['client and street', 'oak birch', 'P-0001'],
  ['number', 'p-0003', 'P-0003'],
])('finds a proposal by %s', async (_field, query, number) => {
  await renderJobs();

  await searchJobs(query);

  await expectListedNumbers([number]);
});

test('says when nothing matches', async () => {
  await renderJobs();

  await searchJobs('zinnia');

  await expectText('Nothing here matches “zinnia”.');
});

test('opens a draft in the builder', async () => {
  await renderJobs();

  await pressButton(/Maple Duplex/);

  await expectText('Estimate P-0003');
});

test('loads the summary on Retry after an error', async () => {
  const { seeded: removeOverride } = await renderJobs(server => {
    seedJobs(server);
    return server.overrideRoute('GET /summaries/jobs', { status: 500 });
  });
  await expectText('Retry');

  removeOverride();
  await pressButton('Retry');

  await expectText('Won this month');
});
