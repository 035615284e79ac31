import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../../theme';
import {
  AppText,
  BottomSheet,
  Button,
  TextField,
  Touchable,
} from '../../common';

export const MAX_NOTE_LENGTH = 140;

export interface NoteInput {
  text: string;
  onChange: (text: string) => void;
}

interface NoteButtonProps extends NoteInput {
  /** Whether the recipient's receipt shows the note. */
  isShared: boolean;
}

// The field holds its own text, because a sheet's props arrive one render late.
function NoteForm({
  text,
  onChange,
  isShared,
  onDone,
}: NoteButtonProps & { onDone: () => void }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t('transfer.note.label')}
        hint={t(`transfer.note.hints.${isShared ? 'shared' : 'private'}`)}
        defaultValue={text}
        onChangeText={(typedText) => onChange(typedText.replaceAll('\n', ' '))}
        onSubmitEditing={onDone}
        maxLength={MAX_NOTE_LENGTH}
        multiline
        style={styles.input}
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        autoFocus
      />
      <Button label={t('common.done')} onPress={onDone} />
    </>
  );
}

/** Edits the note in a sheet, so that the keyboard and the keypad never compete. */
export function NoteButton(props: NoteButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const note = props.text.trim();
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.button}>
        <PenLine size={18} color={colors.textSecondary} />
        <AppText
          numberOfLines={1}
          color={note ? 'text' : 'textSecondary'}
          style={styles.text}
        >
          {note || t('transfer.note.add')}
        </AppText>
      </Touchable>
      <BottomSheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={t('transfer.note.title')}
      >
        <NoteForm {...props} onDone={closeSheet} />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  text: { flex: 1 },
  input: { minHeight: 80 },
});
