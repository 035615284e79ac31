import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toApiError } from '../../../api';
import { selectSessionStatus, useAppSelector } from '../../../store';
import { useErrorMessage } from '../../common';

/** Runs one file task at a time, and aborts it when the screen closes or the app locks. */
export function useDocumentTask<Name extends string>() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [runningName, setRunningName] = useState<Name>();
  const [failure, setFailure] = useState<{ error: unknown }>();
  const controllerRef = useRef<AbortController>(null);
  const isLocked = useAppSelector(selectSessionStatus) === 'locked';

  // A share sheet would open above the lock screen.
  useEffect(() => () => controllerRef.current?.abort(), [isLocked]);

  function cancelTask() {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setRunningName(undefined);
  }

  async function runTask(
    name: Name,
    task: (signal: AbortSignal) => Promise<void>
  ) {
    if (controllerRef.current) {
      return;
    }
    const controller = new AbortController();
    controllerRef.current = controller;
    setRunningName(name);
    setFailure(undefined);
    try {
      await task(controller.signal);
    } catch (error) {
      if (!controller.signal.aborted) {
        setFailure({ error });
      }
    }
    if (controllerRef.current === controller) {
      cancelTask();
    }
  }

  function describeError(error: unknown) {
    const { code, httpStatus } = toApiError(error);
    const isDeviceError = code === 'unknown_error' && httpStatus === undefined;
    return isDeviceError ? t('documents.fileFailed') : getErrorMessage(error);
  }

  return {
    runTask,
    cancelTask,
    runningName,
    errorMessage: failure && describeError(failure.error),
  };
}
