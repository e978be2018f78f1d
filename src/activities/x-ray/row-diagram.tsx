import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useRoute } from '../../state/hooks';
import { Direction } from '../../ui/direction';
import { layout } from '../../ui/layout';
import { Reveal } from '../../ui/motion';
import { RoleBand } from '../sentence/role-band';
import { type DiagramProps, Lines, SourceChip, useSizes } from './diagram-parts';
import { middleOf, spansOf, totalOf } from './geometry';

const GAP = 5;
const LINES_HEIGHT = 88;

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  row: { flexDirection: 'row', justifyContent: 'center', gap: GAP },
});

/** One sentence above the other. Only laying them out can tell whether they fit. */
export function RowDiagram({ onTooWide, ...props }: DiagramProps & { onTooWide: () => void }): ReactElement {
  const { sourceRuns, targetRuns, width, chosen, onChoose } = props;
  const { source, target } = useRoute();
  const [sourceWidths, measureSource] = useSizes(sourceRuns.length, 'width');
  const [targetWidths, measureTarget] = useSizes(targetRuns.length, 'width');
  const tooWide = [sourceWidths, targetWidths].some((widths) => widths && totalOf(widths, GAP) > width);
  const ready = sourceWidths && targetWidths && !tooWide;
  useEffect(() => {
    if (tooWide) onTooWide();
  }, [tooWide, onTooWide]);

  const endsOf = (widths: number[], rtl: boolean, y: number): [number, number][] =>
    spansOf(widths, GAP, width).map((span) => [rtl ? width - middleOf(span) : middleOf(span), y]);

  return (
    <View testID="row-diagram" style={[styles.frame, !ready && layout.unseen]}>
      <Direction language={source.language} style={styles.row}>
        {sourceRuns.map((run, at) => (
          <SourceChip key={at} {...props} run={run} onLayout={measureSource[at]} />
        ))}
      </Direction>
      <Svg aria-hidden width={width} height={LINES_HEIGHT}>
        {ready && (
          <Lines
            {...props}
            heading="down"
            sourceEnds={endsOf(sourceWidths, source.language.rtl, 0)}
            targetEnds={endsOf(targetWidths, target.language.rtl, LINES_HEIGHT)}
          />
        )}
      </Svg>
      <Direction language={target.language} style={styles.row}>
        {targetRuns.map((run, at) => (
          <Reveal key={at} turn={at}>
            <RoleBand run={run} chosen={at === chosen} onPress={() => onChoose(at)} onLayout={measureTarget[at]} />
          </Reveal>
        ))}
      </Direction>
    </View>
  );
}
