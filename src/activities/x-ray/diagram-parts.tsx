import { type ReactElement, useState } from 'react';
import { type LayoutChangeEvent, Pressable, StyleSheet } from 'react-native';
import { Circle, G, Path } from 'react-native-svg';
import { bandOf } from '../../course/roles';
import type { Sentence } from '../../course/route';
import { type ExplainedRun, type Run, writtenRun } from '../../course/x-ray';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { sizeInColumn, useBand } from '../sentence/role-band';

export interface DiagramProps {
  sentence: Sentence;
  sourceRuns: Run[];
  targetRuns: ExplainedRun[];
  width: number;
  /** The target run whose lines stand out. */
  chosen?: number;
  onChoose: (run: number) => void;
}

/** A column is too narrow for more, and the cards below have the same words at any size. */
const MOST_FONT_SCALE = 1.4;

type Measure = (event: LayoutChangeEvent) => void;

/** The width or height of each of several boxes, once all have been laid out. */
export function useSizes(count: number, side: 'width' | 'height'): [number[] | undefined, Measure[]] {
  const [sizes, setSizes] = useState<number[]>();
  // Boxes report one by one, and the diagram is drawn again only when the last has.
  const [measures] = useState(() => {
    const known = Array<number>(count).fill(0);
    return known.map((_, at): Measure => ({ nativeEvent: { layout } }) => {
      if (known[at] === layout[side]) return;
      known[at] = layout[side];
      if (!known.includes(0)) setSizes([...known]);
    });
  });
  return [sizes, measures];
}

const styles = StyleSheet.create({
  chip: { borderRadius: 11, borderWidth: 2, paddingHorizontal: 6, paddingVertical: 3, maxWidth: '100%' },
});

interface ChipProps extends Pick<DiagramProps, 'targetRuns' | 'width' | 'chosen' | 'onChoose'> {
  run: Run;
  onLayout?: Measure;
}

/** A phrase of the learner's own sentence, in the colour of the role that it has there. */
export function SourceChip({ run, targetRuns, width, chosen, onChoose, onLayout }: ChipProps): ReactElement {
  const joins = ({ sourcePhrases }: ExplainedRun): boolean => sourcePhrases.includes(run.phrase);
  const { text, frame } = useBand(run.role, chosen !== undefined && joins(targetRuns[chosen]!));
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onLayout={onLayout}
      onPress={() => targetRuns.some(joins) && onChoose(targetRuns.findIndex(joins))}
      style={[styles.chip, frame]}
    >
      <Text size={sizeInColumn(run, width)} bold color={text} maxFontSizeMultiplier={MOST_FONT_SCALE}>
        {writtenRun(run).trimEnd()}
      </Text>
    </Pressable>
  );
}

type Point = [x: number, y: number];

interface LinesProps extends Pick<DiagramProps, 'targetRuns' | 'chosen'> {
  sourceEnds: Point[];
  targetEnds: Point[];
  /** The way in which the lines leave their ends. */
  heading: 'down' | 'across';
}

export function Lines({ targetRuns, chosen, sourceEnds, targetEnds, heading }: LinesProps): ReactElement[] {
  const { bands } = useTheme();
  return targetRuns.flatMap(({ role, sourcePhrases }, run) =>
    sourcePhrases.map((phrase) => {
      const [[x1, y1], [x2, y2]] = [sourceEnds[phrase]!, targetEnds[run]!];
      const [x, y] = [(x1 + x2) / 2, (y1 + y2) / 2];
      const bend = heading === 'down' ? `${x1} ${y} ${x2} ${y}` : `${x} ${y1} ${x} ${y2}`;
      const colour = bands[bandOf(role)].text;
      return (
        <G key={`${run} ${phrase}`} opacity={chosen === undefined ? 0.8 : chosen === run ? 1 : 0.3}>
          <Path
            testID="line"
            d={`M${x1} ${y1} C${bend} ${x2} ${y2}`}
            fill="none"
            stroke={colour}
            strokeWidth={chosen === run ? 4 : 2.25}
          />
          <Circle cx={x1} cy={y1} r={3.5} fill={colour} />
          <Circle cx={x2} cy={y2} r={3.5} fill={colour} />
        </G>
      );
    }),
  );
}
