import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Form } from 'react-final-form';
import '../../i18n';
import { FormDigitsField, FormPhoneField } from './FormFields';

function enterText(field: ReactElement, label: string, text: string) {
  render(<Form onSubmit={jest.fn()} render={() => field} />);
  const input = screen.getByLabelText(label);
  fireEvent(input, 'focus');
  fireEvent.changeText(input, text);
  fireEvent(input, 'blur');
  return input;
}

test('a pasted international number is not truncated', () => {
  const input = enterText(
    <FormPhoneField name="phone" />,
    'Phone number',
    '+250 780 000 123'
  );

  expect(input).toHaveDisplayValue('0780 000 123');
});

test('an unsupported prefix is named under the field', () => {
  enterText(<FormPhoneField name="phone" />, 'Phone number', '0750000123');

  expect(screen.getByRole('alert')).toHaveTextContent(/must start with 078/);
});

test('an optional phone number may be empty', () => {
  enterText(<FormPhoneField name="phone" isOptional />, 'Phone number', '');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('pasted digits are regrouped', () => {
  const input = enterText(
    <FormDigitsField name="meter" label="Meter" />,
    'Meter',
    '04-2155-66778'
  );

  expect(input).toHaveDisplayValue('0421 5566 778');
});

test.each([
  ['phone', <FormPhoneField name="account" label="Account" />],
  ['digits', <FormDigitsField name="account" label="Account" />],
])('the return key of a %s field submits the form', (_kind, field) => {
  const onSubmit = jest.fn();
  render(<Form onSubmit={onSubmit} render={() => field} />);
  fireEvent.changeText(screen.getByLabelText('Account'), '0780000123');

  fireEvent(screen.getByLabelText('Account'), 'submitEditing');

  expect(onSubmit).toHaveBeenCalledTimes(1);
});
