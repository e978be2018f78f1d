import { memo, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, useWindowDimensions, View } from 'react-native';
import { bandOf, roleOf } from '../../course/roles';
import type { Sentence } from '../../course/route';
import { wordContext } from '../../course/wording';
import { runsOf, writtenRun } from '../../course/x-ray';
import { useTranslate } from '../../i18n/interface';
import { useRoute } from '../../state/hooks';
import { Heading } from '../../ui/heading';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';

interface Props {
  task: string;
  sentence: Sentence;
  /** Leaves the sentence out, when it is to be heard. */
  hidden?: boolean;
  /** A target phrase whose meaning is marked in the sentence. */
  marked?: number;
}

/** A step down for a long sentence, and one for a short screen. */
const SIZES = ['sentence', 'large', 'body'] as const;
const LONG_PROMPT = 60;
const SHORT_SCREEN = 700;

const styles = StyleSheet.create({ mark: { borderRadius: 6 } });

/** The task, who speaks to whom, and the sentence in the learner's own language. */
export const Prompt = memo(function Prompt({ task, sentence, hidden, marked }: Props): ReactElement {
  const t = useTranslate();
  const route = useRoute();
  const { height } = useWindowDimensions();
  const { bands } = useTheme();
  const { source, target, prompt } = sentence;
  const context = wordContext(route, target.context, t);

  function markedPrompt(phrase: number): (ReactElement | string)[] {
    const { fill, text } = bands[bandOf(roleOf(target.phrases[phrase]!.label))];
    return runsOf(source, source.say, route.source.language).flatMap((run) => {
      const words = writtenRun(run);
      if (!sentence.links[phrase]!.includes(run.phrase)) return words;
      const mark = (
        <NativeText key={run.phrase} testID="marked" style={[styles.mark, { backgroundColor: fill, color: text }]}>
          {words.trimEnd()}
        </NativeText>
      );
      return words.endsWith(' ') ? [mark, ' '] : mark;
    });
  }

  return (
    <View style={layout.tight}>
      <Heading size="small" bold quiet>
        {task}
      </Heading>
      {!hidden && (
        <Text testID="prompt" size={SIZES[Number(prompt.length > LONG_PROMPT) + Number(height < SHORT_SCREEN)]} bold>
          {marked === undefined ? prompt : markedPrompt(marked)}
        </Text>
      )}
      {context !== '' && (
        <Text testID="context" size="small" quiet>
          {context}
        </Text>
      )}
    </View>
  );
});
