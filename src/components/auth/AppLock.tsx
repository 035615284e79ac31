import type { ReactNode } from 'react';

interface AppLockProps {
  /** The signed-in navigator, which stays mounted while the app is locked. */
  children: ReactNode;
}

export function AppLock({ children }: AppLockProps) {
  return children;
}
