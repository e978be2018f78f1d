import type { ReactElement } from 'react';
import { match } from 'ts-pattern';
import { Build } from '../../activities/build/build';
import { Correct } from '../../activities/correct';
import { Lesson } from '../../activities/lesson';
import { Match } from '../../activities/match';
import { PatternCard } from '../../activities/pattern-card';
import { Speak } from '../../activities/speak';
import { Question } from '../../activities/story/question';
import { Story } from '../../activities/story/story';
import { useTranslate } from '../../i18n/interface';
import { reviewStart } from '../../learning/unit-run';
import { useApp, useRoute } from '../../state/hooks';
import { answerPair, answerQuestion, answerStep, passStep, type Place } from '../../state/unit-play';
import { Text } from '../../ui/text';

export function UnitStep({ place, onContinue }: { place: Place; onContinue: () => void }): ReactElement {
  const t = useTranslate();
  const app = useApp();
  const route = useRoute();
  const { unit, run, steps } = place;

  function pass(to?: number): void {
    passStep(app, place, to);
    onContinue();
  }

  return match(steps[run.step]!)
    .with({ type: 'match' }, ({ wordIds }) => (
      <Match
        wordIds={wordIds}
        matched={run.matched}
        onPair={(id, result) => answerPair(app, place, wordIds, id, result)}
        onContinue={onContinue}
      />
    ))
    .with({ type: 'pattern' }, ({ pattern }) => (
      <Lesson kind={t('pattern.title')} title={pattern.name} onContinue={pass}>
        <PatternCard pattern={pattern} />
        {unit.order === 1 && pattern === unit.patterns.at(-1) && (
          <Text size="small" quiet centred>
            {t('build.tip')}
          </Text>
        )}
      </Lesson>
    ))
    .with({ type: 'build' }, { type: 'correct' }, ({ type, sentenceId, key }) => {
      const Exercise = type === 'build' ? Build : Correct;
      return (
        <Exercise
          sentence={route.sentence(sentenceId)}
          onAnswer={(answer) => answerStep(app, place, key, answer)}
          onContinue={onContinue}
        />
      );
    })
    .with({ type: 'story' }, () => <Story unit={unit} onContinue={pass} />)
    .with({ type: 'question' }, ({ number, key }) => (
      <Question
        unit={unit}
        number={number}
        onAnswer={(result) => answerQuestion(app, place, key, result)}
        onContinue={onContinue}
      />
    ))
    .with({ type: 'speak' }, ({ sentenceId }) => (
      <Speak sentence={route.sentence(sentenceId)} onContinue={pass} onSkip={() => pass(reviewStart(steps))} />
    ))
    .exhaustive();
}
