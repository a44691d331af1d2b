import { screen, waitFor } from '@testing-library/react-native';
import Svg from 'react-native-svg';
import { expectServerRecords } from '../../support/expectServerRecords';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../support/interactions';
import { expectText, renderProposal, SAMPLE_ITEMS } from './estimateFixtures';

const SEND_ROUTE = 'POST /proposals/:id/send';

const renderPreview = options => renderProposal('ProposalPreview', options);

/** Svg.toDataURL needs a native module. */
const stubSnapshotCapture = async (getBase64 = () => 'cG5n') => {
  await screen.findByRole('img');
  screen.UNSAFE_getAllByType(Svg).forEach(({ instance }) => {
    instance.toDataURL = onCaptured => onCaptured(getBase64());
  });
};

const openSendSheet = async options => {
  const app = await renderPreview({ hasMulch: true, ...options });
  await stubSnapshotCapture();
  await pressButton('Send');
  return app;
};

const submitSheet = () => pressButton(/^Send ·/);

const expectSent = () => expectText('Proposal total');

describe('preview', () => {
  test("shows the company's name and terms", async () => {
    await renderPreview({
      company: { name: 'Northfield', terms: 'Due in 30 days.' },
    });

    await expectText('Northfield');
    await expectText('Due in 30 days.');
  });

  test('prints the unit price with the markup included and unnamed', async () => {
    await renderPreview();

    await expectText('1 each × $220.00');
    expect(screen.queryByText(/markup|margin/i)).toBeNull();
  });

  test('lists only the priced shapes in the legend', async () => {
    await renderPreview({ hasMulch: true });

    await expectText('Beds 640 sq ft');
    expect(screen.queryByText(/^Turf/)).toBeNull();
  });

  test('blocks Send while the discount exceeds the lines', async () => {
    await renderPreview({ fields: { discount: 800 } });

    await expectText('The discount can be at most $720.00.');
    await expectText('Overseeding');
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('names a line that has no quantity', async () => {
    await renderPreview({
      fields: { items: [{ ...SAMPLE_ITEMS[0], qty: 0 }] },
    });

    await expectText('Overseeding: Enter a quantity above 0.');
  });

  test('shares the downloaded PDF', async () => {
    const { platform } = await renderPreview({ hasMulch: true });
    await stubSnapshotCapture();

    await pressButton('More actions');
    await pressButton('Download PDF');

    await waitFor(() =>
      expect(platform.share.shareFile).toHaveBeenCalledWith(
        expect.objectContaining({ name: 'P-0001.pdf' }),
      ),
    );
  });
});

describe('send', () => {
  test('sends the proposal with its snapshot', async () => {
    const { server } = await openSendSheet();

    await submitSheet();

    await expectSent();
    await expectServerRecords(server, 'proposals', [
      {
        status: 'sent',
        recipientEmail: 'pat@example.com',
        snapshotUrl: expect.any(String),
      },
    ]);
  });

  test('turns reminders off for one proposal', async () => {
    const { server } = await openSendSheet();

    await pressControl('switch', 'Send reminders');
    await submitSheet();

    await expectServerRecords(server, 'proposals', [
      { status: 'sent', remindersEnabled: false },
    ]);
  });

  test('asks for an email when the client has none', async () => {
    await openSendSheet({ client: { email: null } });

    await submitSheet();

    await expectText("Enter the client's email.");
  });

  test('asks for a new date when the validity date has passed', async () => {
    const { server } = await openSendSheet({
      fields: { validUntil: '2020-01-01' },
    });

    await expectText(/^The earlier date has passed/);
    await submitSheet();

    await expectServerRecords(server, 'proposals', [{ status: 'sent' }]);
  });

  test('sends a proposal that changed since the preview only on a second press', async () => {
    const { server, seeded } = await openSendSheet();
    server.seedRecord('proposals', { ...seeded.proposal, discount: 70 });

    await submitSheet();
    await expectText(/wasn’t sent. The total is now \$540.00/);
    await pressButton('Send · $540.00');

    await expectSent();
  });

  test('uploads one snapshot when a send is retried after a lost response', async () => {
    const { server, platform } = await openSendSheet();
    server.overrideRoute(SEND_ROUTE, { dropsResponse: true, times: 1 });

    await submitSheet();
    await pressButton('Retry');

    await expectSent();
    expect(platform.files.saveBase64).toHaveBeenCalledTimes(1);
  });

  test('says that it was already sent when the message is changed after a lost response', async () => {
    const { server } = await openSendSheet();
    server.overrideRoute(SEND_ROUTE, { dropsResponse: true, times: 1 });
    await submitSheet();
    await expectText('Retry');

    await fillField('Message', 'Thanks for your time.');
    await submitSheet();

    await expectText(/^This proposal was already sent to pat@example.com/);
    expect(server.getRecords('activities')).toHaveLength(1);
  });

  test('keeps the typed message after a server error', async () => {
    const { server } = await openSendSheet();
    server.overrideRoute(SEND_ROUTE, { status: 500 });

    await fillField('Message', 'Thanks for your time.');
    await submitSheet();

    await expectText('Retry');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(
      'Thanks for your time.',
    );
  });
});

describe('after the picture could not be captured', () => {
  const failFirstCapture = async () => {
    const app = await renderPreview({ hasMulch: true });
    await stubSnapshotCapture(jest.fn(() => 'cG5n').mockReturnValueOnce(null));
    await pressButton('Send');
    await submitSheet();
    await expectText('The picture of the property couldn’t be prepared.');
    return app;
  };

  const listSentSnapshotUrls = server =>
    server.requests
      .filter(({ path }) => path.endsWith('/send'))
      .map(({ body }) => body.snapshotUrl);

  test('Retry sends the proposal with it', async () => {
    const { server } = await failFirstCapture();

    await pressButton('Retry');

    await expectSent();
    expect(listSentSnapshotUrls(server)).toEqual([
      expect.stringContaining('/media/'),
    ]);
  });

  test('the user may send the proposal without it', async () => {
    const { server } = await failFirstCapture();

    await pressControl('switch', 'Send without the picture');
    await submitSheet();

    await expectSent();
    expect(listSentSnapshotUrls(server)).toEqual([undefined]);
  });
});
