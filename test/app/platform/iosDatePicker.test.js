import { fireEvent, render, screen } from '@testing-library/react-native';
import DatePicker from '../../../src/platform/datePicker/DatePicker.ios';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

const props = {
  value: '2027-03-15',
  onSelect: jest.fn(),
  onDismiss: jest.fn(),
};

const changeDate = date =>
  fireEvent(screen.getByTestId('calendar'), 'valueChange', {}, date);

const pressButton = name =>
  fireEvent.press(screen.getByRole('button', { name }));

test('shows the value in the time zone of the device', () => {
  render(<DatePicker {...props} />);

  expect(screen.getByTestId('calendar')).toHaveProp(
    'value',
    new Date(2027, 2, 15),
  );
});

test.each([0, 23])('selects the local day of a result at hour %d', hour => {
  render(<DatePicker {...props} />);

  changeDate(new Date(2027, 2, 20, hour, 30));
  pressButton('Done');

  expect(props.onSelect).toHaveBeenCalledWith('2027-03-20');
});

test('keeps the day when confirmed without a change', () => {
  render(<DatePicker {...props} />);

  pressButton('Done');

  expect(props.onSelect).toHaveBeenCalledWith('2027-03-15');
});

test.each([
  [{ minimumDate: '2027-04-01' }, '2027-04-01'],
  [{ maximumDate: '2027-03-01' }, '2027-03-01'],
])('moves a value outside %j to the limit', (limits, expectedDate) => {
  render(<DatePicker {...props} {...limits} />);

  pressButton('Done');

  expect(props.onSelect).toHaveBeenCalledWith(expectedDate);
});

test('discards the change when the user cancels', () => {
  render(<DatePicker {...props} />);

  changeDate(new Date(2027, 2, 20));
  pressButton('Cancel');

  expect(props.onDismiss).toHaveBeenCalledTimes(1);
  expect(props.onSelect).not.toHaveBeenCalled();
});
