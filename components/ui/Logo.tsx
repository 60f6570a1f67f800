import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { COLORS } from '@/lib/theme';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect width={96} height={96} rx={26} fill={COLORS.primary} />
      <Path
        d="M48 20 19 45h7v29h44V45h7z"
        fill={COLORS.surface}
        stroke={COLORS.surface}
        strokeWidth={6}
        strokeLinejoin="round"
      />
      <Path
        d="M48 66C39 60 35 55.5 35 50.5a7 7 0 0 1 13-3.6 7 7 0 0 1 13 3.6C61 55.5 57 60 48 66z"
        fill={COLORS.primary}
      />
    </Svg>
  );
}
