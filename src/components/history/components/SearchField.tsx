import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import {
  colors,
  fonts,
  radii,
  sizes,
  spacing,
  typography,
} from '../../../theme';
import { IconButton, useHasLargeText } from '../../common';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  text: string;
  onChange: (text: string) => void;
}

export function SearchField({ text, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();

  return (
    <View style={styles.box}>
      <Search size={20} color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={t('history.search')}
        placeholder={t(hasLargeText ? 'history.shortSearch' : 'history.search')}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        keyboardAppearance="dark"
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_SEARCH_LENGTH}
        value={text}
        onChangeText={onChange}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon={X}
          color="textSecondary"
          label={t('history.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.screen,
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
  },
});
