import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { seeded, shuffled } from '../course/random';
import { useTranslate } from '../i18n/interface';
import type { Result } from '../learning/progress';
import { useApp, useRoute, useSetting } from '../state/hooks';
import { useVoice } from '../state/voice';
import { announce } from '../ui/announce';
import { focusOn } from '../ui/focus';
import { Heading } from '../ui/heading';
import { layout } from '../ui/layout';
import { Shake } from '../ui/motion';
import { Body } from '../ui/screen';
import { Text } from '../ui/text';
import { fittingSize } from '../ui/text-sizes';
import { COLUMN } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { LookUpProvider } from './sentence/look-up';
import { Ruby } from './sentence/ruby';
import { TileButton } from './sentence/tile-button';
import { Face } from './sentence/tile-face';
import { useMachine } from './use-machine';

interface Props {
  wordIds: string[];
  /** The pairs found before the unit was left. */
  matched: string[];
  onPair: (wordId: string, result: Result) => void;
  onContinue: () => void;
}

const SIDES = ['word', 'meaning'] as const;

type Side = (typeof SIDES)[number];
type Pair = Partial<Record<Side, string>>;

interface Round {
  matched: string[];
  chosen: Pair;
  /** The last two cards tapped, until the next tap. */
  tried?: Required<Pair>;
  lookedUp: string[];
}

function tap(round: Round, side: Side, id: string): Round {
  if (round.matched.includes(id)) return round;
  const { word, meaning }: Pair = { ...round.chosen, [side]: round.chosen[side] === id ? undefined : id };
  if (word === undefined || meaning === undefined) return { ...round, chosen: { word, meaning }, tried: undefined };
  return {
    ...round,
    chosen: {},
    tried: { word, meaning },
    matched: word === meaning ? [...round.matched, word] : round.matched,
  };
}

/** The margins, frame and padding in half of the screen. */
const AROUND_TEXT = 47;

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: 12, marginVertical: 'auto' },
  card: { flexGrow: 1, minHeight: 76 },
  gone: { opacity: 0.35 },
});

export function Match({ wordIds, matched, onPair, onContinue }: Props): ReactElement {
  const t = useTranslate();
  const route = useRoute();
  const speak = useVoice();
  const speaksTiles = useSetting('tileSpeech');
  const { clock, haptics } = useApp().services;
  const room = Math.min(useWindowDimensions().width, COLUMN.maxWidth) / 2 - AROUND_TEXT;
  const wordCards = useRef(new Map<string, View | null>());
  const [columns] = useState(() => ({ word: wordIds, meaning: shuffled(wordIds, seeded(clock.seed())) }));

  const [round, change] = useMachine<Round>(
    () => ({ matched, chosen: {}, lookedUp: [] }),
    (before, { tried, lookedUp, matched: found }) => {
      if (!tried || tried === before.tried) return;
      const right = tried.word === tried.meaning;
      onPair(tried.word, !right ? 'wrong' : lookedUp.includes(tried.word) ? 'hinted' : 'correct');
      announce(t(right ? 'match.right' : 'match.wrong'));
      if (!right) return haptics.wrong();
      const next = wordIds.find((id) => !found.includes(id));
      if (next === undefined) onContinue();
      else focusOn(wordCards.current.get(next));
    },
  );

  function card(side: Side, id: string): ReactElement {
    const word = route.word(id);
    const look = round.matched.includes(id)
      ? 'gap'
      : round.tried?.[side] === id
        ? 'wrong'
        : round.chosen[side] === id
          ? 'chosen'
          : 'plain';
    const face = (
      <Face look={look}>
        {side === 'word' ? (
          <Ruby text={word.text} reading={word.reading} size={fittingSize(word.text, room, 'large')} bold />
        ) : (
          <Text size={fittingSize(word.meaning, room, 'body')} centred>
            {word.meaning}
          </Text>
        )}
      </Face>
    );
    if (look === 'gap') {
      return (
        <View key={id} aria-hidden style={[styles.card, styles.gone]}>
          {face}
        </View>
      );
    }
    const props = {
      style: styles.card,
      'aria-pressed': look === 'chosen',
      accessibilityState: { selected: look === 'chosen' },
      children: look === 'wrong' ? <Shake style={layout.grow}>{face}</Shake> : face,
      onPress: (): void => {
        if (side === 'word' && speaksTiles) void speak?.(word.text);
        change((state) => tap(state, side, id));
      },
    };
    if (side === 'meaning') return <Touchable key={id} {...props} />;
    return (
      <TileButton
        key={id}
        ref={(view) => void wordCards.current.set(id, view)}
        label={word.text}
        word={{ ...word, keys: [id] }}
        {...props}
      />
    );
  }

  return (
    <LookUpProvider onLookUp={({ keys }) => change((state) => ({ ...state, lookedUp: [...state.lookedUp, ...keys] }))}>
      <Body>
        <Heading size="sentence" bold>
          {t('match.title')}
        </Heading>
        <View style={styles.columns}>
          {SIDES.map((side) => (
            <View key={side} testID={`${side}s`} style={[layout.fill, layout.stack]}>
              {columns[side].map((id) => card(side, id))}
            </View>
          ))}
        </View>
      </Body>
    </LookUpProvider>
  );
}
