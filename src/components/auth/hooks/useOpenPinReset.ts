import { createContext, useContext } from 'react';

export const OpenPinResetContext = createContext<(phone: string) => void>(
  () => {
    throw new Error('Forgot PIN requires an AppLock ancestor.');
  }
);

/** Returns a function that opens Forgot PIN for a number, above every screen. */
export function useOpenPinReset() {
  return useContext(OpenPinResetContext);
}
