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
  const { moduleCount, path } = useMemo(() => {
    const code = encode(text, { ecc: 'M', border: 0 });
    return { moduleCount: code.size, path: createPath(code.data) };
  }, [text]);

  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${moduleCount} ${moduleCount}`}
    >
      <Path d={path} fill={colors.textOnAccent} />
    </Svg>
  );
}
