import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiError } from '../../../api';
import type { Language } from '../../../i18n';
import { formatAmount } from '../../../utils';
import { useLanguage } from './useLanguage';

function formatRetryDelay(seconds: number, t: TFunction): string {
  const minutes = Math.ceil(seconds / 60);
  if (seconds < 60) {
    return t('errors.duration.seconds', { count: seconds });
  }
  return minutes < 120
    ? t('errors.duration.minutes', { count: minutes })
    : t('errors.duration.hours', { count: Math.ceil(minutes / 60) });
}

function formatParam(
  name: string,
  value: unknown,
  t: TFunction,
  language: Language
): [string, unknown] {
  if (typeof value !== 'number') {
    return [name, value];
  }
  if (name === 'retryAfterSeconds') {
    return ['retryAfter', formatRetryDelay(value, t)];
  }
  if (name === 'attemptsLeft') {
    return [name, t('errors.attemptsLeft', { count: value })];
  }
  return [
    name,
    name.endsWith('Amount') ? formatAmount(value, language) : value,
  ];
}

/**
 * Returns a function that translates a hook's `error`, an `unwrap()` rejection,
 * a quote's refusal or any `{code, params}`.
 */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const language = useLanguage();

  return useCallback(
    (error) => {
      const { code, params } = toApiError(error);
      const replace = Object.fromEntries(
        Object.entries(params).map(([name, value]) =>
          formatParam(name, value, t, language)
        )
      );
      // The second key covers a code that a newer server added.
      return t([`errors.codes.${code}`, 'errors.codes.unknown_error'], {
        replace,
      });
    },
    [t, language]
  );
}
