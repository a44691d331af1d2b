import { screen } from '@testing-library/react-native';
import { FormSheet, NumberField } from '../../../src/components';
import { fillField, pressButton } from '../../support/interactions';
import { renderWithProviders } from './renderWithProviders';

test.each(['USD', 'CHF', 'CNY', 'ILS', 'PHP', 'XCG'])(
  'accepts an edit to a displayed amount in %s',
  async currency => {
    const onSubmit = jest.fn();
    await renderWithProviders(
      <FormSheet
        isVisible
        initialValues={{ price: 95.5 }}
        onSubmit={onSubmit}
        onClose={() => {}}
      >
        <NumberField name="price" label="Price" currency={currency} />
      </FormSheet>,
    );
    const displayedText = screen.getByLabelText('Price').props.value;

    await fillField('Price', displayedText.replace('95', '90'));
    await pressButton('Save');

    expect(onSubmit.mock.lastCall[0].price).toBe(90.5);
  },
);
