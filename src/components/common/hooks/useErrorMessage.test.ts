import { renderHook } from '@testing-library/react-native';
import { i18n, type Language } from '../../../i18n';
import { useErrorMessage } from './useErrorMessage';

async function translateError(language: Language, error: unknown) {
  await i18n.changeLanguage(language);
  return renderHook(useErrorMessage).result.current(error);
}

test.each([
  ['en', 'insufficient_balance', { missingAmount: 1200 }, 'Add 1,200\u00a0RWF'],
  ['fr', 'total_changed', { totalAmount: 1200 }, '1\u00a0200\u00a0RWF'],
  ['en', 'pin_incorrect', { attemptsLeft: 1 }, '1 attempt left'],
  ['en', 'account_locked', { retryAfterSeconds: 1799 }, 'in 30\u00a0minutes'],
  ['rw', 'account_locked', { retryAfterSeconds: 1800 }, 'iminota\u00a030'],
  ['rw', 'account_locked', { retryAfterSeconds: 60 }, 'umunota\u00a01'],
  ['en', 'rate_limited', { retryAfterSeconds: 45 }, 'in 45\u00a0seconds'],
  ['en', 'pin_reset_limit', { retryAfterSeconds: 86400 }, 'in 24\u00a0hours'],
  ['en', 'name_too_long', { maxLength: 100 }, '100\u00a0characters'],
  ['fr', 'phone_prefix_unsupported', {}, 'commencer par 078'],
  ['en', 'code_of_a_newer_server', {}, 'Something went wrong'],
] as const)(
  '%s: %s with %j says "%s"',
  async (language, code, params, expected) => {
    expect(await translateError(language, { code, params })).toContain(
      expected
    );
  }
);

test('the text of an exception is not shown', async () => {
  expect(await translateError('en', new Error('socket closed'))).toBe(
    'Something went wrong. Please try again.'
  );
});
