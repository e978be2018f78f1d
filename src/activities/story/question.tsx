import BookOpen from 'lucide-react-native/icons/book-open';
import Languages from 'lucide-react-native/icons/languages';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { levelRank } from '../../course/levels';
import { wordsOf } from '../../course/lexicon';
import { seeded, shuffled } from '../../course/random';
import type { Unit } from '../../course/route';
import { useTranslate } from '../../i18n/interface';
import type { Result } from '../../learning/progress';
import { useApp, useRoute } from '../../state/hooks';
import { Button } from '../../ui/button';
import { Heading } from '../../ui/heading';
import { layout } from '../../ui/layout';
import { Body } from '../../ui/screen';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { RunningText, type RunningTextProps } from '../sentence/running-text';
import { Face } from '../sentence/tile-face';
import { useMachine } from '../use-machine';
import { Verdict } from '../verdict';
import { StoryLines } from './story-lines';

interface Props {
  unit: Unit;
  number: number;
  onAnswer: (result: Result) => void;
  onContinue: () => void;
}

const RIGHT = 0;

export function Question({ unit, number, onAnswer, onContinue }: Props): ReactElement {
  const t = useTranslate();
  const route = useRoute();
  const { clock } = useApp().services;
  const side = levelRank(unit.level) >= levelRank('B1') ? 'target' : 'source';
  const question = unit.questions[number]![side];
  const translation = unit.questions[number]!.source;
  const [order] = useState(() => shuffled([...question.answers.keys()], seeded(clock.seed())));
  const [translated, setTranslated] = useState(false);
  const [rereading, setRereading] = useState(false);
  const [picked, pick] = useMachine<number | undefined>(
    () => undefined,
    (_, answer) => onAnswer(answer === RIGHT ? 'correct' : 'wrong'),
  );

  const choose = (answer: number): void => pick((earlier) => earlier ?? answer);

  function worded(text: string, { large, onPress }: RunningTextProps): ReactElement {
    if (side === 'source')
      return (
        <Text size={large ? 'sentence' : 'large'} bold={large} centred={!large}>
          {text}
        </Text>
      );
    const storyTiles = unit.storyIds.flatMap((id) => route.sentence(id).target.tiles);
    return (
      <RunningText plain text={text} words={wordsOf(text, route.target, storyTiles)} large={large} onPress={onPress} />
    );
  }

  return (
    <>
      <Body>
        <Heading size="small" bold quiet>
          {t('story.question', { number: number + 1, total: unit.questions.length })}
        </Heading>
        <View testID="question">{worded(question.text, { large: true })}</View>
        {translated && (
          <Heading aria-level={2} quiet>
            {translation.text}
          </Heading>
        )}
        {side === 'target' && !translated && (
          <Button kind="text" icon={Languages} label={t('story.translate')} onPress={() => setTranslated(true)} />
        )}
        <Button kind="text" icon={BookOpen} label={t('story.reread')} onPress={() => setRereading(!rereading)} />
        {rereading && <StoryLines unit={unit} />}
        <View style={layout.grow} />
        <View testID="options" style={layout.stack}>
          {order.map((answer) => (
            <Touchable key={answer} onPress={() => choose(answer)}>
              <Face
                look={
                  picked === undefined ? 'plain' : answer === RIGHT ? 'right' : answer === picked ? 'wrong' : 'plain'
                }
              >
                <>
                  {worded(question.answers[answer]!, { onPress: () => choose(answer) })}
                  {translated && (
                    <Text size="small" quiet centred>
                      {translation.answers[answer]}
                    </Text>
                  )}
                </>
              </Face>
            </Touchable>
          ))}
        </View>
      </Body>
      {picked !== undefined && <Verdict kind={picked === RIGHT ? 'right' : 'wrong'} onContinue={onContinue} />}
    </>
  );
}
