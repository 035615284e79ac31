import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

interface ConfirmSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onConfirm: () => void;
  title: string;
  message: string;
  confirmLabel: string;
  closeLabel: string;
}

/** Asks before a destructive action. */
export function ConfirmSheet({
  onConfirm,
  message,
  confirmLabel,
  closeLabel,
  ...sheetProps
}: ConfirmSheetProps) {
  return (
    <BottomSheet {...sheetProps}>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      <Button variant="danger" label={confirmLabel} onPress={onConfirm} />
      <Button variant="text" label={closeLabel} onPress={sheetProps.onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ message: { marginBottom: spacing.md } });
