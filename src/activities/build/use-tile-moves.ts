import { useMemo } from 'react';
import type { Sentence } from '../../course/route';
import { quote } from '../../course/wording';
import { useTranslate } from '../../i18n/interface';
import { type Build, place, takeBack } from '../../learning/build';
import { useRoute, useSetting } from '../../state/hooks';
import { useVoice } from '../../state/voice';
import { announce } from '../../ui/announce';
import { focusOn } from '../../ui/focus';
import type { Change } from '../use-machine';
import { type Area, TilePlaces } from './tile-places';

interface TileMoves {
  places: TilePlaces;
  onPlace: (tile: number) => void;
  onTakeBack: (tile: number) => void;
}

/** Moving a tile, with all that goes with it: its flight, its sound, the announcement and the focus. */
export function useTileMoves(sentence: Sentence, change: Change<Build>): TileMoves {
  const t = useTranslate();
  const route = useRoute();
  const speak = useVoice();
  const speaksTiles = useSetting('tileSpeech');

  return useMemo(() => {
    const places = new TilePlaces();
    function move(from: Area, tile: number): void {
      const { text } = sentence.target.tiles[tile]!;
      places.depart(from, tile);
      change((build) => {
        // The tapped button is about to go, so the focus passes to a neighbour or, from the last one, follows the tile.
        const area = from === 'row' ? build.placed : build.dealt.filter((each) => !build.placed.includes(each));
        const neighbour = area[area.indexOf(tile) + 1] ?? area[area.indexOf(tile) - 1];
        if (neighbour !== undefined) focusOn(places.viewOf(from, neighbour));
        else requestAnimationFrame(() => focusOn(places.viewOf(from === 'row' ? 'bank' : 'row', tile)));
        return (from === 'row' ? takeBack : place)(build, sentence, tile);
      });
      announce(t(from === 'row' ? 'build.removed' : 'build.placed', { word: quote(route, text) }));
      if (from === 'bank' && speaksTiles) void speak?.(text);
    }
    return { places, onPlace: (tile) => move('bank', tile), onTakeBack: (tile) => move('row', tile) };
  }, [sentence, change, t, route, speak, speaksTiles]);
}
