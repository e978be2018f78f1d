import { memo, type ReactElement, useCallback, useState } from 'react';
import type { View } from 'react-native';
import type { Tile as CourseTile } from '../../course/pack';
import { layout } from '../../ui/layout';
import { Flight } from '../../ui/motion';
import { TileButton } from '../sentence/tile-button';
import { TileFace } from '../sentence/tile-face';
import type { Area, Point, TilePlaces } from './tile-places';

interface Props {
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
}: Props): ReactElement {
  const [flight, setFlight] = useState<Point>();
  const land = useCallback(
    (view: View | null) => {
      places.register(area, index, view);
      const from = view && places.arrive(area, index);
      if (from) setFlight(from);
    },
    [places, area, index],
  );
  const face = <TileFace text={text} reading={tile.reading} dense={dense} look={wrong ? 'wrong' : 'plain'} />;
  // The button is in its place at once and only its face flies, so motion never delays or catches a tap.
  return (
    <TileButton ref={land} label={text} word={tile} onPress={() => onPress(index)}>
      {flight ? (
        <Flight {...flight} style={[layout.grow, layout.untouchable]}>
          {face}
        </Flight>
      ) : (
        face
      )}
    </TileButton>
  );
});
