import { StyleSheet, View } from 'react-native';
import { Logo } from '../components/common';
import { colors } from '../theme';

/** Shown while the session is read from the device. */
export function LaunchScreen() {
  return (
    <View style={styles.screen}>
      <Logo />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
});
