import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useInterfaceLanguage } from '../../i18n/interface';
import { layout } from '../../ui/layout';
import { Reveal } from '../../ui/motion';
import { useTheme } from '../../ui/theme';
import { RoleBand } from '../sentence/role-band';
import { type DiagramProps, Lines, SourceChip, useSizes } from './diagram-parts';
import { type Bracket, bracketsOf, middleOf, type Span, spansOf, totalOf } from './geometry';

const GAP = 6;
const BRACKET_STEP = 7;
const SHARES = { source: 0.39, lines: 0.19, target: 0.42 };

const styles = StyleSheet.create({ frame: { flexDirection: 'row' }, column: { justifyContent: 'center' } });

function marginOf(brackets: Bracket[]): number {
  return brackets.length > 0 ? (Math.max(...brackets.map(({ depth }) => depth)) + 1) * BRACKET_STEP + 2 : 0;
}

/** `edge` is the side of the diagram, and `inward` the way from it to the column. */
function Brackets({
  brackets,
  spans,
  edge,
  inward,
}: {
  brackets: Bracket[];
  spans: Span[];
  edge: number;
  inward: 1 | -1;
}): ReactElement[] {
  const { quiet, accent } = useTheme();
  return brackets.map(({ first, last, depth }, at) => {
    const x = edge + inward * (1 + depth * BRACKET_STEP);
    const [top, bottom, tip] = [spans[first]!.start + 2, spans[last]!.end - 2, x + inward * 5];
    const path = `M${tip} ${top} Q${x} ${top} ${x} ${top + 6} V${bottom - 6} Q${x} ${bottom} ${tip} ${bottom}`;
    return (
      <Path
        key={at}
        testID="bracket"
        d={path}
        fill="none"
        stroke={depth ? accent : quiet}
        strokeWidth={depth ? 2 : 1.25}
        strokeLinecap="round"
      />
    );
  });
}

/** The two sentences side by side, read downwards, with their clauses bracketed. */
export function ColumnDiagram(props: DiagramProps): ReactElement {
  const { sentence, sourceRuns, targetRuns, width, chosen, onChoose } = props;
  const { rtl } = useInterfaceLanguage();
  const [sourceHeights, measureSource] = useSizes(sourceRuns.length, 'height');
  const [targetHeights, measureTarget] = useSizes(targetRuns.length, 'height');
  const sourceBrackets = bracketsOf(
    sourceRuns.map(({ clause }) => clause),
    sentence.source.clauses,
  );
  const targetBrackets = bracketsOf(
    targetRuns.map(({ clause }) => clause),
    sentence.target.clauses,
  );

  const margin = marginOf(sourceBrackets);
  const room = width - margin - marginOf(targetBrackets);
  const linesStart = margin + room * SHARES.source;
  const linesEnd = linesStart + room * SHARES.lines;

  // The shorter column is spread to the height of the longer, so that a line slopes only where the order differs.
  const height = Math.max(totalOf(sourceHeights ?? [0], GAP), totalOf(targetHeights ?? [0], GAP));
  const gapOf = (heights: number[] = []): number =>
    heights.length > 1 ? (height - totalOf(heights, 0)) / (heights.length - 1) : GAP;
  const [sourceSpans, targetSpans] = [sourceHeights, targetHeights].map(
    (heights) => heights && spansOf(heights, gapOf(heights), height),
  );

  return (
    <View testID="column-diagram" style={styles.frame}>
      <View style={[styles.column, { marginStart: margin, width: room * SHARES.source, gap: gapOf(sourceHeights) }]}>
        {sourceRuns.map((run, at) => (
          <SourceChip key={at} {...props} width={room * SHARES.source} run={run} onLayout={measureSource[at]} />
        ))}
      </View>
      <View
        style={[
          styles.column,
          { marginStart: room * SHARES.lines, width: room * SHARES.target, gap: gapOf(targetHeights) },
        ]}
      >
        {targetRuns.map((run, at) => (
          <Reveal key={at} turn={at}>
            <RoleBand
              run={run}
              column={room * SHARES.target}
              chosen={at === chosen}
              onPress={() => onChoose(at)}
              onLayout={measureTarget[at]}
            />
          </Reveal>
        ))}
      </View>
      {sourceSpans && targetSpans && (
        <View aria-hidden style={[StyleSheet.absoluteFill, layout.untouchable]}>
          <Svg width={width} height={height}>
            <G transform={rtl ? `translate(${width} 0) scale(-1 1)` : undefined}>
              <Lines
                {...props}
                heading="across"
                sourceEnds={sourceSpans.map((span) => [linesStart, middleOf(span)])}
                targetEnds={targetSpans.map((span) => [linesEnd, middleOf(span)])}
              />
              <Brackets brackets={sourceBrackets} spans={sourceSpans} edge={0} inward={1} />
              <Brackets brackets={targetBrackets} spans={targetSpans} edge={width} inward={-1} />
            </G>
          </Svg>
        </View>
      )}
    </View>
  );
}
