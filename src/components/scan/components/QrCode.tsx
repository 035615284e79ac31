import { useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { colors } from '../../../theme';

interface QrCodeProps {
  text: string;
  size: number;
}

/** One path for all dark modules, so that no seam shows between them. */
function createPath(rows: boolean[][]): string {
  return rows
    .flatMap((row, y) =>
      row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : ''))
    )
    .join('');
}

/** The parent supplies the light background and the quiet zone. */
export function QrCode({ text, size }: QrCodeProps) {
  const code = useMemo(() => encode(text, { ecc: 'M', border: 0 }), [text]);

  return (
    <Svg width={size} height={size} viewBox={`0 0 ${code.size} ${code.size}`}>
      <Path d={createPath(code.data)} fill={colors.textOnAccent} />
    </Svg>
  );
}
