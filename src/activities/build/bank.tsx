import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Sentence } from '../../course/route';
import { useTranslate } from '../../i18n/interface';
import type { Build } from '../../learning/build';
import { useRoute } from '../../state/hooks';
import { Direction } from '../../ui/direction';
import { layout } from '../../ui/layout';
import { isDense } from '../sentence/density';
import { TileFace } from '../sentence/tile-face';
import { Tile, type TileProps } from './tile';
import type { TilePlaces } from './tile-places';

interface Props {
  sentence: Sentence;
  build: Build;
  places: TilePlaces;
  onPlace: (tile: number) => void;
}

const styles = StyleSheet.create({
  bank: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6 },
});

const Gap = memo(function Gap({ tile, dense }: Pick<TileProps, 'tile' | 'dense'>): ReactElement {
  return (
    <View aria-hidden style={layout.within}>
      <TileFace text={tile.text} reading={tile.reading} look="gap" dense={dense} />
    </View>
  );
});

/** A placed tile leaves a gap of its own size, so the bank never shifts under a finger. */
export function Bank({ sentence, build, places, onPlace }: Props): ReactElement {
  const t = useTranslate();
  const { language } = useRoute().target;
  const dense = isDense(sentence);
  return (
    <Direction language={language} role="group" aria-label={t('build.bank')} testID="bank" style={styles.bank}>
      {build.dealt.map((index) => {
        const tile = sentence.target.tiles[index]!;
        return build.placed.includes(index) ? (
          <Gap key={index} tile={tile} dense={dense} />
        ) : (
          <Tile
            key={index}
            index={index}
            tile={tile}
            text={tile.text}
            area="bank"
            dense={dense}
            places={places}
            onPress={onPlace}
          />
        );
      })}
    </Direction>
  );
}
