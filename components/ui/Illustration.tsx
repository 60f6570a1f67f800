import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { COLORS } from '@/lib/theme';

import { Icon, type IconName } from './Icon';

function House({ x, scale = 1 }: { x: number; scale?: number }): ReactElement {
  return (
    <G transform={`translate(${x} 88) scale(${scale})`}>
      <Rect
        x={-15}
        y={-20}
        width={30}
        height={20}
        fill={COLORS.surface}
        stroke={COLORS['border-input']}
        strokeWidth={1.5}
      />
      <Path
        d="M-20-19 0-37l20 18z"
        fill={COLORS.primary}
        stroke={COLORS.primary}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Path d="M-4.5 0v-8a4.5 4.5 0 0 1 9 0v8z" fill={COLORS['primary-strong']} />
    </G>
  );
}

function Tree({ x, scale = 1 }: { x: number; scale?: number }): ReactElement {
  return (
    <G transform={`translate(${x} 88) scale(${scale})`}>
      <Path
        d="M0 0v-22l-9-12M0-18l10-17"
        fill="none"
        stroke={COLORS['primary-strong']}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Ellipse cx={0} cy={-36} rx={24} ry={6} fill={COLORS.chart} />
      <Ellipse cx={3} cy={-42} rx={14} ry={5} fill={COLORS.chart} />
    </G>
  );
}

function Ground({ width }: { width: number }): ReactElement {
  return <Rect y={87} width={width} height={5} rx={2.5} fill={COLORS.border} />;
}

/** A homestead around the icon of whatever is still empty. */
export function EmptyIllustration({ icon }: { icon: IconName }): ReactElement {
  return (
    <View aria-hidden className="h-23 w-50 items-center">
      <View className="absolute">
        <Svg width={200} height={92} viewBox="0 0 200 92">
          <Circle cx={100} cy={42} r={40} fill={COLORS['primary-subtle']} />
          <Circle cx={44} cy={20} r={8} fill={COLORS['warning-subtle']} />
          <House x={34} />
          <Tree x={168} />
          <Ground width={200} />
        </Svg>
      </View>
      <View className="mt-6">
        <Icon name={icon} size={36} color="primary-text" />
      </View>
    </View>
  );
}

/** A health worker walking to a village door. */
export function VillageIllustration(): ReactElement {
  return (
    <Svg width="100%" height={104} viewBox="0 0 312 92" aria-hidden>
      <Circle cx={100} cy={18} r={14} fill={COLORS['warning-subtle']} />
      <Path d="M4 88Q70 30 150 66T308 88z" fill={COLORS['primary-subtle']} />
      <Tree x={40} scale={1.4} />
      <House x={200} scale={1.7} />
      <House x={268} scale={1.15} />
      <G transform="translate(132 88)">
        <Path
          d="M-3-14-7-1M3-14 7-1M3-31l10 6"
          fill="none"
          stroke={COLORS.warning}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Path
          d="M-5-35h10l4 23h-18z"
          fill={COLORS.primary}
          stroke={COLORS.primary}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cy={-43} r={5.5} fill={COLORS.warning} />
        <Rect x={-16} y={-27} width={13} height={11} rx={2.5} fill={COLORS['primary-strong']} />
        <Path d="M-9.5-24.5v6M-12.5-21.5h6" stroke={COLORS.surface} strokeWidth={1.6} />
      </G>
      <Ground width={312} />
    </Svg>
  );
}
