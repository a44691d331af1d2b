import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import {
  DateField,
  FormSheet,
  NumberField,
  TextField,
} from '../../../src/components';
import { ApiError } from '../../../src/services/ApiError';
import { fillField, pressButton } from '../../support/interactions';
import { renderWithProviders } from './renderWithProviders';

const onSubmit = jest.fn();
const onClose = jest.fn();

const createSheet = isVisible => (
  <FormSheet
    isVisible={isVisible}
    title="Payment"
    initialValues={{ amount: null, reference: '', date: '2020-03-15' }}
    onSubmit={values => onSubmit(values)}
    onClose={onClose}
  >
    <NumberField name="amount" label="Amount" currency="USD" />
    <TextField name="reference" label="Reference" />
    <DateField name="date" label="Date" />
  </FormSheet>
);

beforeEach(() => renderWithProviders(createSheet(true)));

test.each([
  ['1,250.50', 1250.5],
  [' $1250.5 ', 1250.5],
  ['48,50', 48.5],
  ['', null],
])('submits the typed number "%s" as %s', async (text, expectedAmount) => {
  await fillField('Amount', text);

  await pressButton('Save');

  expect(onSubmit.mock.lastCall[0].amount).toBe(expectedAmount);
});

test('shows the parsed number when its field loses focus', async () => {
  await fillField('Amount', '2,5');

  await act(async () => fireEvent(screen.getByLabelText('Amount'), 'blur'));

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('$2.50');
});

test('rejects a number with several decimal commas', async () => {
  await fillField('Amount', '4,8,5');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number.');
});

test('announces the first error of a failed submit', async () => {
  await fillField('Amount', '4,8,5');

  await pressButton('Save');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter a number.',
  );
});

test('labels the return key Next until the last text input', () => {
  const returnKeys = ['Amount', 'Reference'].map(
    label => screen.getByLabelText(label).props.returnKeyType,
  );

  expect(returnKeys).toEqual(['next', 'done']);
});

test('submits the picked date unchanged', async () => {
  await pressButton('Date, Mar 15, 2020');
  await act(async () =>
    fireEvent(screen.getByTestId('date-picker'), 'select', '2027-03-15'),
  );

  await pressButton('Save');

  expect(onSubmit.mock.lastCall[0].date).toBe('2027-03-15');
});

test('shows a 422 for a field that the form lacks above the form', async () => {
  const message = 'That invoice is void.';
  onSubmit.mockRejectedValueOnce(
    new ApiError({
      kind: 'refused',
      status: 422,
      message,
      errors: [{ field: 'invoiceId', message }],
    }),
  );

  await pressButton('Save');

  expect(screen.getByText('That invoice is void.')).toBeOnTheScreen();
});

test('closes after the user agrees to discard typed input', async () => {
  await fillField('Reference', '1042');
  await pressButton('Close');

  await pressButton('Discard');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('stays open while its submit is pending', async () => {
  onSubmit.mockReturnValueOnce(new Promise(() => {}));
  await pressButton('Save');

  await pressButton('Close');

  expect(onClose).not.toHaveBeenCalled();
});

test('starts from the initial values when it opens again', async () => {
  await fillField('Reference', '1042');

  screen.rerender(createSheet(false));
  screen.rerender(createSheet(true));

  expect(screen.getByLabelText('Reference')).toHaveDisplayValue('');
});

if (Platform.OS === 'android') {
  test('closes on the back button', async () => {
    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(onClose).toHaveBeenCalledTimes(1);
  });
}
