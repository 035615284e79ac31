import { StyleSheet, View } from 'react-native';
import { colors, opacities, radii } from '../../theme';
import { Touchable } from './Touchable';

interface ToggleProps {
  /** The accessibility label. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
}

/** A switch with a 48-point target, which moves only when `isOn` changes. */
export function Toggle({ label, isOn, onChange, disabled }: ToggleProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
    >
      <View
        style={[styles.track, isOn && styles.on, disabled && styles.disabled]}
      >
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  disabled: { opacity: opacities.disabled },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
