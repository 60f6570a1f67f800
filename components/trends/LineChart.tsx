import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Polyline, Text as SvgText } from 'react-native-svg';

import { FONT_FAMILIES } from '@/components/ui/fonts';
import { COLORS, type ColorName } from '@/lib/theme';

const HEIGHT = 150;
const MARGIN = { top: 22, right: 24, bottom: 32, left: 44 };
const GUIDE_LABEL_GAP = 16;
const TICK_CHARACTER_WIDTH = 7;
/** The smallest y range as a share of the highest value, so that a small change does not look steep. */
const MIN_RELATIVE_SPAN = 0.12;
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

/** Moves a label at either end of the axis inwards, so that a long month name is not cut off. */
function clampLabelCenter(x: number, label: string, chartWidth: number): number {
  const halfWidth = (label.length * TICK_CHARACTER_WIDTH) / 2;
  return Math.min(Math.max(x, halfWidth), chartWidth - halfWidth);
}

/** Drawn twice: the outline keeps the text readable where it crosses a line. */
function PointLabel({ text }: { text: string }): ReactElement {
  const textProps = {
    fontSize: FONT_SIZE,
    fontFamily: FONT_FAMILIES.strong,
    y: -9,
    textAnchor: 'middle',
  } as const;
  return (
    <>
      <SvgText {...textProps} stroke={COLORS.surface} strokeWidth={4} strokeLinejoin="round">
        {text}
      </SvgText>
      <SvgText {...textProps} fill={COLORS.text}>
        {text}
      </SvgText>
    </>
  );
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
  const yValues = allPoints.map((point) => point.y);
  const highestFloor = Math.max(...yValues) * (1 - MIN_RELATIVE_SPAN);
  const scaleY = createScale([...yValues, highestFloor], HEIGHT - MARGIN.bottom, MARGIN.top);
  const tickWidth = (width - MARGIN.left - MARGIN.right) / Math.max(1, ticks.length - 1);
  const isCrowded = ticks.some((tick) => tick.label.length * TICK_CHARACTER_WIDTH > tickWidth);
  const shownTicks = ticks.filter((_, index) => !isCrowded || (ticks.length - 1 - index) % 2 === 0);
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
          {guides.map((guide) => (
            <G key={guide.label}>
              <Polyline
                points={formatPoints(guide.points)}
                fill="none"
                stroke={COLORS[guide.color]}
                strokeDasharray="4 4"
              />
              <SvgText
                {...textProps}
                x={MARGIN.left - GUIDE_LABEL_GAP}
                y={scaleY(guide.points[0]?.y ?? 0) + FONT_SIZE / 3}
                textAnchor="end"
              >
                {guide.label}
              </SvgText>
            </G>
          ))}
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
                  {point.label ? <PointLabel text={point.label} /> : null}
                </G>
              ))}
            </G>
          ))}
          {shownTicks.map((tick) => (
            <SvgText
              key={tick.x}
              {...textProps}
              x={clampLabelCenter(scaleX(tick.x), tick.label, width)}
              y={HEIGHT - 4}
              textAnchor="middle"
            >
              {tick.label}
            </SvgText>
          ))}
        </Svg>
      )}
    </View>
  );
}
