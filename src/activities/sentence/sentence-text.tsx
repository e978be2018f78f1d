import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Sentence } from '../../course/route';
import { runsOf } from '../../course/x-ray';
import { useRoute, useSetting } from '../../state/hooks';
import { Direction } from '../../ui/direction';
import { Ruby } from './ruby';
import { Word } from './word';

interface Props {
  sentence: Sentence;
  large?: boolean;
  onPress?: () => void;
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end' } });

/** A target sentence as it is written, with its readings. */
export function SentenceText({ sentence: { target, text }, large, onPress }: Props): ReactElement {
  const { language } = useRoute().target;
  const hasReadings = useSetting('readings') && language.hasReadings;
  const tokens = runsOf(target, target.say, language).flatMap((run) => run.tokens);
  return (
    <Direction
      language={language}
      accessible
      role="group"
      aria-label={text}
      accessibilityLanguage={language.tag}
      style={styles.line}
    >
      {tokens.map(({ tile, written, spaceAfter }, at) => (
        <Word
          key={at}
          word={tile}
          onPress={onPress}
          spaceAfter={spaceAfter || (hasReadings && !language.spaced) ? (large ? 7 : 5) : 0}
        >
          <Ruby text={written} reading={tile.reading} size={large ? 'sentence' : 'large'} bold={large} />
        </Word>
      ))}
    </Direction>
  );
}
