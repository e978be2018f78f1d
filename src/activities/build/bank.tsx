import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Sentence } from '../../course/route';
import { useTranslate } from '../../i18n/interface';
import { useRoute } from '../../state/hooks';
import { Direction } from '../../ui/direction';
import { isDense } from '../sentence/density';
import { useBuild } from './build-context';
import { Tile } from './tile';
import type { TilePlaces } from './tile-places';

interface Props {
  sentence: Sentence;
  places: TilePlaces;
  onPlace: (tile: number) => void;
}

const styles = StyleSheet.create({
  bank: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6 },
});

/** A placed tile leaves a gap of its own size, so the bank never shifts under a finger. */
export function Bank({ sentence, places, onPlace }: Props): ReactElement {
  const t = useTranslate();
  const { language } = useRoute().target;
  const build = useBuild();
  const dense = isDense(sentence);
  return (
    <Direction language={language} role="group" aria-label={t('build.bank')} testID="bank" style={styles.bank}>
      {build.dealt.map((index) => {
        const tile = sentence.target.tiles[index]!;
        return (
          <Tile
            away={build.placed.includes(index)}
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
