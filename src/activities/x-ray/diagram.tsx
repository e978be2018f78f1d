import { type ReactElement, useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { runsOf } from '../../course/x-ray';
import { useRoute } from '../../state/hooks';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/text';
import { COLUMN, GUTTER, TARGET } from '../../ui/theme';
import { ColumnDiagram } from './column-diagram';
import type { DiagramProps } from './diagram-parts';
import { RowDiagram } from './row-diagram';

const styles = StyleSheet.create({ names: { justifyContent: 'space-between' } });

/** How the learner's own sentence rearranges into the new one. */
export function Diagram(props: Omit<DiagramProps, 'width' | 'sourceRuns'>): ReactElement {
  const { sentence, targetRuns } = props;
  const { source, target } = useRoute();
  const { left, right } = useSafeAreaInsets();
  // A first guess saves a frame; a scroll bar may then take some of it.
  const guess = Math.min(useWindowDimensions().width - 2 * Math.max(left, right), COLUMN.maxWidth) - 2 * GUTTER;
  const [width, setWidth] = useState(guess);
  const [tooNarrow, setTooNarrow] = useState(targetRuns.length * TARGET);
  const onTooWide = useCallback(() => setTooNarrow(width), [width]);

  const all = { ...props, width, sourceRuns: runsOf(sentence.source, sentence.source.say, source.language) };
  const inColumns = width <= tooNarrow;
  const [sourceName, targetName] = [source, target].map(({ language }) => (
    <Text key={language.code} size="small" quiet centred={!inColumns}>
      {source.languageNames[language.code]}
    </Text>
  ));
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || guess)} style={layout.tight}>
      {inColumns ? <View style={[layout.row, styles.names]}>{[sourceName, targetName]}</View> : sourceName}
      {inColumns ? <ColumnDiagram {...all} /> : <RowDiagram {...all} onTooWide={onTooWide} />}
      {!inColumns && targetName}
    </View>
  );
}
