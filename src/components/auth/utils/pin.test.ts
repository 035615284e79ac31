import { isPinTooSimple } from './pin';

test.each(['00000', '77777', '01234', '12345', '56789', '54321', '43210'])(
  'PIN %s is too simple',
  (pin) => expect(isPinTooSimple(pin)).toBe(true)
);

test.each(['78901', '11112', '13579'])('PIN %s is accepted', (pin) =>
  expect(isPinTooSimple(pin)).toBe(false)
);
