import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../../store';
import { Button } from './Button';

/** A button that needs the API. Offline it is disabled, and says why. */
export function SubmitButton(
  buttonProps: Omit<ComponentProps<typeof Button>, 'disabledReason'>
) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  return (
    <Button
      {...buttonProps}
      disabledReason={
        isOffline ? t('common.offline.disabledReason') : undefined
      }
    />
  );
}
