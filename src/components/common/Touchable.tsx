import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type ViewProps,
} from 'react-native';
import { opacities, sizes } from '../../theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: ViewProps['style'];
}

/** The base of every control: button role, 48-point target, pressed state. */
export function Touchable({ style, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
  },
  pressed: { opacity: opacities.pressed },
});
