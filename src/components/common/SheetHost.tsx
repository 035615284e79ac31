import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useContext,
  useEffect,
  useReducer,
  type Dispatch,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

const OpenCountContext = createContext<Dispatch<number> | undefined>(undefined);

interface SheetHostProps {
  children: ReactNode;
}

/**
 * Draws the BottomSheets of `children` above them. Unlike a native Modal, which
 * has its own window, a sheet is covered by the app lock with its screen.
 */
export function SheetHost({ children }: SheetHostProps) {
  const [openCount, addToOpenCount] = useReducer(
    (count: number, delta: number) => count + delta,
    0
  );

  return (
    <OpenCountContext value={addToOpenCount}>
      <View style={styles.host}>
        <PortalProvider>
          <View
            aria-hidden={openCount > 0}
            collapsable={false}
            style={styles.host}
          >
            {children}
          </View>
        </PortalProvider>
      </View>
    </OpenCountContext>
  );
}

/** Hides the host's children from screen readers while `isOpen`. */
export function useSheetRegistration(isOpen: boolean): void {
  const addToOpenCount = useContext(OpenCountContext);

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    addToOpenCount?.(1);
    return () => addToOpenCount?.(-1);
  }, [isOpen, addToOpenCount]);
}

const styles = StyleSheet.create({ host: { flex: 1, overflow: 'hidden' } });
