import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Polyline, Text as SvgText } from 'react-native-svg';

import { FONT_FAMILIES } from '@/components/ui/fonts';
import { COLORS, type ColorName } from '@/lib/theme';

const HEIGHT = 150;
const MARGIN = { top: 22, right: 24, bottom: 32, left: 52 };
const GUIDE_LABEL_WIDTH = 30;
const FONT_SIZE = 12;

export interface Point {
  x: number;
  y: number;
}

export interface ChartPoint extends Point {
  label?: string;
  color: ColorName;
}

/** A dashed threshold or reference curve, labelled at its left end. */
export interface Guide {
  label: string;
  color: ColorName;
  points: Point[];
}

export interface ChartData {
  lines: ChartPoint[][];
  guides: Guide[];
  ticks: { x: number; label: string }[];
}

function createScale(domain: number[], rangeStart: number, rangeEnd: number): (value: number) => number {
  const min = Math.min(...domain);
  const span = Math.max(...domain) - min;
  return (value) => rangeStart + (span === 0 ? 0.5 : (value - min) / span) * (rangeEnd - rangeStart);
}

/** Drawn directly in SVG, since the WHO curves need a numeric x axis. `label` is the text alternative. */
export function LineChart({ lines, guides, ticks, label }: ChartData & { label: string }): ReactElement {
  const [width, setWidth] = useState(0);
  const allPoints = [...lines.flat(), ...guides.flatMap((guide) => guide.points)];
  const scaleX = createScale(
    allPoints.map((point) => point.x),
    guides.length > 0 ? MARGIN.left : MARGIN.right,
    width - MARGIN.right,
  );
  const scaleY = createScale(
    allPoints.map((point) => point.y),
    HEIGHT - MARGIN.bottom,
    MARGIN.top,
  );
  const formatPoints = (points: Point[]) => points.map(({ x, y }) => `${scaleX(x)},${scaleY(y)}`).join(' ');
  const textProps = { fontSize: FONT_SIZE, fontFamily: FONT_FAMILIES.regular, fill: COLORS['text-muted'] };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height: HEIGHT }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {guides.map(({ label: guideLabel, color, points }) => {
            const startY = scaleY(points[0]?.y ?? 0);
            return (
              <G key={guideLabel}>
                <Polyline
                  points={`${GUIDE_LABEL_WIDTH},${startY} ${formatPoints(points)}`}
                  fill="none"
                  stroke={COLORS[color]}
                  strokeDasharray="4 4"
                />
                <SvgText {...textProps} x={0} y={startY + FONT_SIZE / 3}>
                  {guideLabel}
                </SvgText>
              </G>
            );
          })}
          {lines.map((points, lineIndex) => (
            <G key={lineIndex}>
              <Polyline
                points={formatPoints(points)}
                fill="none"
                stroke={COLORS.chart}
                strokeWidth={lineIndex === 0 ? 2.5 : 1.25}
              />
              {points.map((point, index) => (
                <G key={index} transform={`translate(${scaleX(point.x)} ${scaleY(point.y)})`}>
                  <Circle r={5} fill={COLORS[point.color]} stroke={COLORS.surface} strokeWidth={2} />
                  <SvgText
                    {...textProps}
                    fontFamily={FONT_FAMILIES.strong}
                    fill={COLORS.text}
                    y={-9}
                    textAnchor="middle"
                  >
                    {point.label}
                  </SvgText>
                </G>
              ))}
            </G>
          ))}
          {ticks.map((tick) => (
            <SvgText key={tick.x} {...textProps} x={scaleX(tick.x)} y={HEIGHT - 4} textAnchor="middle">
              {tick.label}
            </SvgText>
          ))}
        </Svg>
      )}
    </View>
  );
}
