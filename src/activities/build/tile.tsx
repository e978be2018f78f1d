import { memo, type ReactElement, useLayoutEffect, useRef } from 'react';
import { StyleSheet, type View } from 'react-native';
import type { Tile as CourseTile } from '../../course/pack';
import { type Flier, Flight } from '../../ui/flight';
import { useTheme } from '../../ui/theme';
import { TileButton } from '../sentence/tile-button';
import { TileFace } from '../sentence/tile-face';
import type { Area, TilePlaces } from './tile-places';

export interface TileProps {
  index: number;
  tile: CourseTile;
  text: string;
  area: Area;
  /** In the other area, and only a gap of its size here. */
  away?: boolean;
  wrong?: boolean;
  dense: boolean;
  places: TilePlaces;
  onPress: (index: number) => void;
}

const styles = StyleSheet.create({ gap: { borderRadius: 13 } });

export const Tile = memo(function Tile({
  index,
  tile,
  text,
  area,
  away,
  wrong,
  dense,
  places,
  onPress,
}: TileProps): ReactElement {
  const { line } = useTheme();
  const view = useRef<View>(null);
  const flier = useRef<Flier>(null);
  useLayoutEffect(() => {
    places.register(area, index, view.current);
    const from = !away && places.arrive(area, index);
    if (from) flier.current?.flyFrom(from);
  }, [places, area, index, away]);
  // The button is in its place at once and only its face flies, so motion never delays or catches a tap.
  return (
    <TileButton
      ref={view}
      label={text}
      word={tile}
      aria-hidden={away}
      disabled={away}
      style={away && [styles.gap, { backgroundColor: line }]}
      onPress={() => onPress(index)}
    >
      <Flight ref={flier} unseen={away}>
        <TileFace text={text} reading={tile.reading} dense={dense} look={wrong ? 'wrong' : 'plain'} />
      </Flight>
    </TileButton>
  );
});
