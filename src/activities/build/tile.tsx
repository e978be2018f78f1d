import { memo, type ReactElement, useCallback, useRef } from 'react';
import type { View } from 'react-native';
import type { Tile as CourseTile } from '../../course/pack';
import { type Flier, Flight } from '../../ui/flight';
import { TileButton } from '../sentence/tile-button';
import { TileFace } from '../sentence/tile-face';
import type { Area, TilePlaces } from './tile-places';

export interface TileProps {
  index: number;
  tile: CourseTile;
  text: string;
  area: Area;
  wrong?: boolean;
  dense: boolean;
  places: TilePlaces;
  onPress: (index: number) => void;
}

export const Tile = memo(function Tile({
  index,
  tile,
  text,
  area,
  wrong,
  dense,
  places,
  onPress,
}: TileProps): ReactElement {
  const flier = useRef<Flier>(null);
  const land = useCallback(
    (view: View | null) => {
      places.register(area, index, view);
      const from = view && places.arrive(area, index);
      if (from) flier.current?.flyFrom(from);
    },
    [places, area, index],
  );
  // The button is in its place at once and only its face flies, so motion never delays or catches a tap.
  return (
    <TileButton ref={land} label={text} word={tile} onPress={() => onPress(index)}>
      <Flight ref={flier}>
        <TileFace text={text} reading={tile.reading} dense={dense} look={wrong ? 'wrong' : 'plain'} />
      </Flight>
    </TileButton>
  );
});
