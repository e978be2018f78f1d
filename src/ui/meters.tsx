import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { layout } from './layout';
import { useTheme } from './theme';

interface Props {
  label: string;
  /** From 0 to 1. */
  value: number;
  /** A paler stretch after the value, for what is on its way. */
  coming?: number;
}

const PALE = 0.35;

const styles = StyleSheet.create({
  track: { height: 10, borderRadius: 5, overflow: 'hidden', flexDirection: 'row' },
  pips: { flexGrow: 1, flexDirection: 'row', gap: 2 },
  pip: { flex: 1, borderRadius: 3 },
});

function meterProps(label: string, value: number): object {
  return {
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(100 * value),
  };
}

export function Bar({ label, value, coming = 0 }: Props): ReactElement {
  const { line, accent } = useTheme();
  return (
    <View accessible {...meterProps(label, value)} style={[styles.track, { backgroundColor: line }]}>
      <View style={{ width: `${100 * value}%`, backgroundColor: accent }} />
      {coming > 0 && <View style={{ width: `${100 * coming}%`, backgroundColor: accent, opacity: PALE }} />}
    </View>
  );
}

export function Ring({
  label,
  value,
  coming = 0,
  size,
  children,
}: Props & { size: number; children: ReactNode }): ReactElement {
  const { line, accent } = useTheme();
  const strokeWidth = size / 9;
  const radius = (size - strokeWidth) / 2;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    strokeWidth,
    fill: 'none',
    transform: `rotate(-90 ${size / 2} ${size / 2})`,
  };
  const arc = (share: number): number[] => [2 * Math.PI * radius * share, 2 * Math.PI * radius];
  return (
    <View accessible {...meterProps(label, value)} style={[layout.centre, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={line} />
        <Circle {...circle} stroke={accent} opacity={PALE} strokeDasharray={arc(value + coming)} />
        <Circle {...circle} stroke={accent} strokeDasharray={arc(value)} />
      </Svg>
      {children}
    </View>
  );
}

/** A block for each thing counted: full at 1, empty at 0, and pale between. */
export function Pips({ label, fills, height }: { label: string; fills: number[]; height: number }): ReactElement {
  const { line, accent } = useTheme();
  return (
    <View accessible role="img" aria-label={label} style={[styles.pips, { height }]}>
      {fills.map((fill, at) => (
        <View key={at} style={[styles.pip, { backgroundColor: fill ? accent : line, opacity: fill % 1 ? PALE : 1 }]} />
      ))}
    </View>
  );
}
