import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tile } from '../../course/pack';
import { useRoute, useSetting } from '../../state/hooks';
import { Direction } from '../../ui/direction';
import { Ruby } from './ruby';
import { Word } from './word';

export interface RunningTextProps {
  large?: boolean;
  onPress?: () => void;
}

interface Props extends RunningTextProps {
  text: string;
  /** Leaves the readings out, where only some words have one. */
  plain?: boolean;
  words: { written: string; tile?: Tile; spaceAfter?: boolean }[];
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', rowGap: 3 },
});

/** Target-language text with its readings. A screen reader gets it whole, and a long press looks up one word. */
export function RunningText({ text, words, plain, large, onPress }: Props): ReactElement {
  const { language } = useRoute().target;
  // Where words are not spaced, their readings still must be.
  const spacesAll = useSetting('readings') && language.hasReadings && !plain && !language.spaced;
  return (
    <Direction
      language={language}
      accessible
      role="group"
      aria-label={text}
      accessibilityLanguage={language.tag}
      {...{ lang: language.tag }}
      style={styles.line}
    >
      {words.map(({ tile, written, spaceAfter }, at) => (
        <Word
          key={at}
          word={tile}
          onPress={onPress}
          spaceAfter={(spaceAfter ?? language.spaced) || spacesAll ? (large ? 7 : 5) : 0}
        >
          <Ruby
            text={written}
            reading={plain ? undefined : tile?.reading}
            size={large ? 'sentence' : 'large'}
            bold={large}
          />
        </Word>
      ))}
    </Direction>
  );
}
