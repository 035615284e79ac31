import { useContext, useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { IsCoveredContext, SheetHost } from '../../common';

interface CoverProps {
  /** A full screen, or nothing. Its own sheets open above it. */
  screen: ReactNode;
  children: ReactNode;
}

/**
 * Draws `screen` over `children`, which stay mounted but can be neither seen,
 * touched nor read by a screen reader.
 */
export function Cover({ screen, children }: CoverProps) {
  const isCovered = Boolean(screen);
  const isUnderOuterCover = useContext(IsCoveredContext);

  useEffect(() => {
    if (isCovered) {
      Keyboard.dismiss();
    }
  }, [isCovered]);

  return (
    <View style={styles.fill}>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        style={[styles.fill, isCovered && styles.covered]}
      >
        <IsCoveredContext value={isCovered || isUnderOuterCover}>
          {children}
        </IsCoveredContext>
      </View>
      {isCovered && (
        <View style={StyleSheet.absoluteFill}>
          <SheetHost>{screen}</SheetHost>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  covered: { opacity: 0, pointerEvents: 'none' },
});
