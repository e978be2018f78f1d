import TextCursor from 'lucide-react-native/icons/text-cursor';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { bandOf, type Role, roleOf } from '../../course/roles';
import type { Sentence } from '../../course/route';
import { quote } from '../../course/wording';
import { writtenTiles } from '../../course/writing';
import { useTranslate } from '../../i18n/interface';
import { useRoute } from '../../state/hooks';
import { IconButton } from '../../ui/button';
import { Direction } from '../../ui/direction';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TARGET, useTheme } from '../../ui/theme';
import { isDense } from '../sentence/density';
import { Marks } from '../sentence/marks';
import { useBuild } from './build-context';
import type { Guidance } from './guidance';
import { Tile, type TileProps } from './tile';
import type { TilePlaces } from './tile-places';

interface Props {
  sentence: Sentence;
  guidance?: Guidance;
  places: TilePlaces;
  onTakeBack: (tile: number) => void;
  onCaret: (at: number) => void;
}

const SPACE = 8;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    gap: SPACE,
    padding: 10,
    borderRadius: 18,
    borderWidth: 1.5,
    borderStyle: 'dashed',
  },
  roomy: { minHeight: 128 },
  slot: {
    minWidth: 64,
    minHeight: TARGET,
    paddingHorizontal: 10,
    borderRadius: 13,
    borderWidth: 2,
    borderStyle: 'dashed',
  },
  place: { flexDirection: 'row', maxWidth: '100%' },
  between: { position: 'absolute', top: 0, bottom: 0, start: -SPACE - 5, width: SPACE + 10, alignItems: 'center' },
  caret: { flex: 1, width: 3, borderRadius: 2 },
  insert: { marginStart: 'auto', alignSelf: 'center' },
});

function Slot({ role }: { role: Role }): ReactElement {
  const t = useTranslate();
  const { fill, text } = useTheme().bands[bandOf(role)];
  return (
    <View testID="slot" style={[styles.slot, layout.centre, { backgroundColor: fill, borderColor: text }]}>
      <Text size="small" bold color={text}>
        {t(`role.${role}`)}
      </Text>
    </View>
  );
}

interface PlacedTileProps extends Omit<TileProps, 'area'>, Pick<Props, 'onCaret'> {
  at: number;
  hasCaret: boolean;
}

const PlacedTile = memo(function PlacedTile({ at, hasCaret, onCaret, ...tile }: PlacedTileProps): ReactElement {
  const { accent } = useTheme();
  return (
    <View style={styles.place}>
      <Tile {...tile} area="row" />
      <View
        testID="between"
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onCaret(hasCaret ? -1 : at)}
        style={styles.between}
      >
        {hasCaret && <View style={[styles.caret, { backgroundColor: accent }]} />}
      </View>
    </View>
  );
});

export function AnswerRow({ sentence, guidance, places, onTakeBack, onCaret }: Props): ReactElement {
  const t = useTranslate();
  const route = useRoute();
  const { placed, caret } = useBuild();
  const theme = useTheme();
  const { language } = route.target;
  const { tiles, phrases, say } = sentence.target;
  const texts = writtenTiles(tiles, { tiles: placed, gaps: [] }, language);
  const dense = isDense(sentence);

  const parts = placed.map((index, at) => (
    <PlacedTile
      key={index}
      index={index}
      tile={tiles[index]!}
      text={texts[at]!}
      dense={dense}
      wrong={guidance?.kind === 'wrong' && guidance.at === at}
      places={places}
      onPress={onTakeBack}
      at={at}
      hasCaret={at === caret}
      onCaret={onCaret}
    />
  ));
  if (guidance?.phrase !== undefined)
    parts.splice(guidance.at, 0, <Slot key="slot" role={roleOf(phrases[guidance.phrase]!.label)} />);
  // The gap between two tiles is too narrow for some fingers and for a keyboard, so a button steps the caret back.
  const nextCaret = (caret ?? placed.length) - 1;

  return (
    <Direction
      language={language}
      role="group"
      aria-label={t('build.answer')}
      testID="answer"
      style={[styles.row, !guidance && styles.roomy, { borderColor: theme.line }]}
    >
      <Marks gap={say.gaps[0]!} />
      {parts}
      <Marks gap={say.gaps.at(-1)!} />
      {placed.length > 0 && (
        <View style={styles.insert}>
          <IconButton
            testID="move-caret"
            label={nextCaret < 0 ? t('action.cancel') : t('build.insert', { word: quote(route, texts[nextCaret]!) })}
            icon={TextCursor}
            color={caret === undefined ? theme.quiet : theme.accent}
            onPress={() => onCaret(nextCaret)}
          />
        </View>
      )}
    </Direction>
  );
}
