import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { expectServerRecords } from '../../support/expectServerRecords';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../support/interactions';
import { renderApp } from '../../support/renderApp';
import {
  expectLabel,
  expectStoredLines,
  expectText,
  expectTextBehindSheet,
  reconnectPhone,
  renderProposal,
  SAMPLE_ITEMS,
  seedMeasuredProperty,
  seedProposal,
} from './estimateFixtures';

const renderBuilder = options => renderProposal('EstimateBuilder', options);

const expectDescriptions = (server, descriptions) =>
  expectStoredLines(
    server,
    descriptions.map(description => ({ description })),
  );

const deleteOverseeding = async () => {
  await pressButton(/^Overseeding/);
  await pressButton('Delete item');
};

const enterDiscount = async text => {
  await pressButton(/^Discount/);
  await fillField('Amount off', text);
  await pressButton('Done');
};

describe('lines', () => {
  test('duplicates a line directly below it', async () => {
    const { server } = await renderBuilder();

    await pressButton(/^Overseeding/);
    await pressButton('Duplicate item');

    await expectDescriptions(server, [
      'Overseeding',
      'Overseeding',
      'Spring cleanup',
    ]);
  });

  test('names every label that a line is measured from', async () => {
    await renderApp({
      seed: server => {
        const { property, shapes } = seedMeasuredProperty(server);
        const measurementIds = [shapes.poolBed.id, shapes.lawn.id];
        return seedProposal(server, property, {
          items: [{ ...SAMPLE_ITEMS[0], measurementIds }],
        });
      },
      route: 'EstimateBuilder',
      params: proposal => ({ proposalId: proposal.id }),
    });

    await expectText('Turf + Beds, 2 areas');
  });

  test('reorders lines', async () => {
    const { server } = await renderBuilder();

    await pressButton('Reorder');
    await pressButton('Move Spring cleanup up');

    await expectDescriptions(server, ['Spring cleanup', 'Overseeding']);
  });

  test('warns about a discount that exceeds the lines', async () => {
    await renderBuilder({ fields: { discount: 800 } });

    await expectText('The discount can be at most $720.00.');
  });

  test('lowers the discount to what the remaining lines allow', async () => {
    const { server } = await renderBuilder({ fields: { discount: 300 } });

    await deleteOverseeding();

    await expectServerRecords(server, 'proposals', [
      { discount: 220, total: 0 },
    ]);
  });

  test('restores a deleted line and the discount with Undo', async () => {
    const { server } = await renderBuilder({ fields: { discount: 300 } });
    await deleteOverseeding();
    await expectDescriptions(server, ['Spring cleanup']);

    await pressButton('Undo');

    await expectServerRecords(server, 'proposals', [
      { discount: 300, items: [{ id: 'seed' }, { id: 'cleanup' }] },
    ]);
  });

  test('keeps a later edit when a deletion is undone', async () => {
    const { server } = await renderBuilder();
    await deleteOverseeding();
    await pressButton(/^Spring cleanup/);
    await pressButton('Duplicate item');

    await pressButton('Undo');

    await expectDescriptions(server, [
      'Overseeding',
      'Spring cleanup',
      'Spring cleanup',
    ]);
  });
});

describe('totals', () => {
  test('takes the discount off before tax', async () => {
    await renderBuilder();

    await enterDiscount('120');

    await expectLabel('Total, $648.00');
  });

  test('refuses a discount above the lines', async () => {
    await renderBuilder();

    await enterDiscount('720.01');

    await expectText('The discount can be at most $720.00.');
  });

  test('charges a tax-exempt client no tax', async () => {
    await renderBuilder({ client: { isTaxExempt: true } });

    await expectLabel('Tax (client is exempt), $0.00');
  });

  test('shows the amount of a deposit', async () => {
    await renderBuilder();

    await pressButton(/^Deposit/);
    await pressControl('radio', '25%');
    await pressButton(/^Done/);

    await expectLabel('Deposit 25%, $194.40');
  });

  test('saves the validity date', async () => {
    const { server } = await renderBuilder();

    await pressButton(/^Valid until/);
    await act(async () =>
      fireEvent(screen.getByTestId('date-picker'), 'select', '2099-03-15'),
    );

    await expectServerRecords(server, 'proposals', [
      { validUntil: '2099-03-15' },
    ]);
  });

  test('saves the notes', async () => {
    const { server } = await renderBuilder();

    await pressButton(/^Notes for the client/);
    await fillField('Notes', 'Work starts in May.');
    await pressButton('Done');

    await expectServerRecords(server, 'proposals', [
      { notes: 'Work starts in May.' },
    ]);
  });
});

describe('a teammate’s edit that syncs while the sheet is open', () => {
  test.each([
    [/^Notes for the client/, { notes: 'Gate code 4412' }, 'Gate code 4412'],
    [/^Discount/, { discount: 70 }, '−$70.00'],
    [/^Deposit/, { depositPct: 25 }, 'Deposit 25%'],
  ])('survives Done in %s', async (buttonName, fields, expectedText) => {
    const { server, platform, seeded } = await renderBuilder();
    await pressButton(buttonName);
    server.seedRecord('proposals', { id: seeded.proposal.id, ...fields });
    await reconnectPhone(platform);
    await expectTextBehindSheet(expectedText);

    await pressButton('Done');

    await expectText(expectedText);
  });

  test('conflicts with other notes', async () => {
    const { server, platform, seeded } = await renderBuilder();
    await pressButton(/^Notes for the client/);
    server.seedRecord('proposals', { id: seeded.proposal.id, notes: 'Theirs' });
    await reconnectPhone(platform);
    await expectTextBehindSheet('Theirs');

    await fillField('Notes', 'Mine');
    await pressButton('Done');

    await expectText(/your attention/);
  });
});

describe('menu', () => {
  test('copies the estimate under a new number', async () => {
    await renderBuilder({ fields: { discount: 120 } });

    await pressButton('More actions');
    await pressButton(/^Copy estimate/);

    await expectText('Estimate P-0002');
    await expectLabel('Total, $648.00');
  });

  test('deletes the estimate after a confirmation', async () => {
    const { server } = await renderBuilder();

    await pressButton('More actions');
    await pressButton('Delete estimate');
    await pressButton('Delete');

    await expectServerRecords(server, 'proposals', []);
  });

  test('saves linked lines as a package for their label', async () => {
    const { server } = await renderBuilder({ hasMulch: true });

    await pressButton('More actions');
    await pressButton(/^Save as a package/);
    await fillField('Package name', 'Bed refresh');
    await pressButton('Save package');

    await expectServerRecords(server, 'lineItemTemplates', [
      {
        name: 'Bed refresh',
        label: 'bed',
        items: [{ measurementIds: [], quantityRule: { depthInches: 3 } }],
      },
    ]);
  });

  test('does not offer an estimator to save a package', async () => {
    await renderBuilder({ role: 'estimator' });

    await pressButton('More actions');

    await expectText('Copy estimate');
    expect(screen.queryByText('Save as a package')).toBeNull();
  });
});

test('shows a proposal that was sent meanwhile as read-only', async () => {
  await renderBuilder({ fields: { status: 'sent' } });

  await expectText('Proposal total');
  expect(screen.queryByRole('button', { name: /^Overseeding/ })).toBeNull();
});

test('says so when the estimate does not exist', async () => {
  await renderApp({
    route: 'EstimateBuilder',
    params: { proposalId: randomUUID() },
  });

  await expectText('This estimate isn’t here');
});
