import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii } from '../../../theme';

export function UnreadMark({ style }: Pick<ViewProps, 'style'>) {
  return <View style={[styles.mark, style]} testID="unread-mark" />;
}

const styles = StyleSheet.create({
  mark: {
    width: 10,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.brandGold,
    pointerEvents: 'none',
  },
});
