import { useState, type ReactNode } from 'react';
import { BackHandler } from 'react-native';
import { selectSessionStatus, useAppSelector } from '../../store';
import { useHardwareBack } from '../common';
import { Cover } from './components/Cover';
import { useLanguageSync } from './hooks/useLanguageSync';
import { OpenPinResetContext } from './hooks/useOpenPinReset';
import { LockScreen } from './LockScreen';
import { PinResetScreen } from './PinResetScreen';

interface AppLockProps {
  /** The navigator and its sheets, which stay mounted while they are covered. */
  children: ReactNode;
}

/**
 * Covers the app with the lock screen, and both with Forgot PIN. Forgot PIN is
 * not a route, because a reset revokes the session, which replaces every route.
 */
export function AppLock({ children }: AppLockProps) {
  const isLocked = useAppSelector(selectSessionStatus) === 'locked';
  const [pinResetPhone, setPinResetPhone] = useState<string>();
  useLanguageSync();
  // Back must not reach the covered navigator.
  useHardwareBack(() => BackHandler.exitApp(), isLocked && !pinResetPhone);

  return (
    <OpenPinResetContext value={setPinResetPhone}>
      <Cover
        screen={
          pinResetPhone && (
            <PinResetScreen
              phone={pinResetPhone}
              onClose={() => setPinResetPhone(undefined)}
            />
          )
        }
      >
        <Cover screen={isLocked && <LockScreen />}>{children}</Cover>
      </Cover>
    </OpenPinResetContext>
  );
}
