import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps, type ViewStyle } from 'react-native';
import { bandOf, type Role } from '../../course/roles';
import type { ExplainedRun, Run } from '../../course/x-ray';
import { useTranslate } from '../../i18n/interface';
import { useRoute } from '../../state/hooks';
import { Direction } from '../../ui/direction';
import { Text } from '../../ui/text';
import { fittingSize, type TextSize } from '../../ui/text-sizes';
import { useTheme } from '../../ui/theme';
import { Ruby } from './ruby';
import { Word } from './word';

interface Props extends Pick<ViewProps, 'onLayout'> {
  run: ExplainedRun;
  chosen?: boolean;
  /** In a column of this width, it goes without readings and glosses. */
  column?: number;
  onPress?: () => void;
}

const styles = StyleSheet.create({
  band: {
    flexGrow: 1,
    alignItems: 'flex-start',
    borderRadius: 14,
    borderWidth: 2,
    paddingHorizontal: 7,
    paddingVertical: 5,
  },
  compact: { paddingVertical: 2, borderRadius: 11 },
  asWritten: { columnGap: 0 },
  words: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 7, maxWidth: '100%' },
  gloss: { maxWidth: 120, alignSelf: 'center' },
});

export function useBand(role: Role, chosen: boolean | undefined): { text: string; frame: ViewStyle } {
  const { bands, gradient, card } = useTheme();
  const { fill, text } = bands[bandOf(role)];
  // On the colourful page a band needs a white edge to stand out.
  return { text, frame: { backgroundColor: fill, borderColor: chosen ? text : gradient ? card : fill } };
}

export function sizeInColumn({ tokens }: Run, column: number): TextSize {
  return fittingSize(tokens.map(({ written }) => written).join(' '), column - 18, 'body');
}

/** A phrase in its role's colour, under the role's name. */
export function RoleBand({ run, chosen, column, onPress, onLayout }: Props): ReactElement {
  const t = useTranslate();
  const { language } = useRoute().target;
  const { text, frame } = useBand(run.role, chosen);
  const compact = column !== undefined;
  const size = compact ? sizeInColumn(run, column) : 'large';
  return (
    <Direction
      language={language}
      testID="band"
      onLayout={onLayout}
      style={[styles.band, compact && styles.compact, frame]}
    >
      <Text size="caption" bold color={text}>
        {t(`role.${run.role}`)}
      </Text>
      <Direction language={language} style={[styles.words, compact && styles.asWritten]}>
        {run.tokens.map(({ tile, written, gloss, spaceAfter }, at) => (
          <Word key={at} word={tile} spaceAfter={compact && spaceAfter ? 4 : 0} onPress={onPress}>
            <Ruby text={written} reading={compact ? undefined : tile.reading} size={size} centred={!compact} bold />
            {!compact && (
              <Text size="caption" centred color={text} style={styles.gloss}>
                {gloss}
              </Text>
            )}
          </Word>
        ))}
      </Direction>
    </Direction>
  );
}
