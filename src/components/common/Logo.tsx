import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '../../theme';

interface LogoProps {
  size?: number;
}

/** The mark of assets/logo.svg. */
export function Logo({ size = 104 }: LogoProps) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width="100" height="100" rx="24" fill={colors.brandNavy} />
        <Path d="M50 11 72 49H28z" fill={colors.brandGold} />
        <Path
          d="M28 53h44l-3 31a5 5 0 0 1-5 4H36a5 5 0 0 1-5-4z"
          fill={colors.brandGold}
        />
        <Path
          d="M27 76l11.5-13L50 76l11.5-13L73 76"
          fill="none"
          stroke={colors.brandNavy}
          strokeWidth="5"
        />
      </Svg>
    </View>
  );
}
