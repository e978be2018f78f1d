import { type ReactElement, useState } from 'react';
import { match } from 'ts-pattern';
import { Build } from '../../activities/build/build';
import { Correct } from '../../activities/correct';
import type { ExerciseProps } from '../../activities/exercise';
import { FindRole } from '../../activities/find-role';
import { seeded } from '../../course/random';
import { useTranslate } from '../../i18n/interface';
import { dueSentenceIds } from '../../learning/due';
import { planSession } from '../../learning/review-session';
import { saveAnswer } from '../../state/answers';
import { useApp, useRoute } from '../../state/hooks';
import { useVoice } from '../../state/voice';
import { Button } from '../../ui/button';
import { Body, Footer } from '../../ui/screen';
import { goBack } from '../frame/navigation';
import { SessionPage } from '../frame/page';
import { useStanding } from '../frame/use-standing';
import { Celebration } from '../unit/celebration';

interface Props {
  sentenceIds: string[];
  /** Starts another session, where more is due. */
  onMore?: () => void;
}

function SessionEnding({ onMore }: Pick<Props, 'onMore'>): ReactElement {
  const t = useTranslate();
  const route = useRoute();
  const { progress, now } = useStanding();
  const number = onMore ? dueSentenceIds(route, progress, now).length : 0;
  return (
    <>
      <Body>
        <Celebration title={t('review.done')} text={number > 0 ? t('review.remaining', { number }) : undefined} />
      </Body>
      <Footer>
        {onMore && number > 0 && <Button kind="plain" label={t('review.more')} onPress={onMore} />}
        <Button label={t(number > 0 ? 'action.close' : 'action.continue')} onPress={goBack} />
      </Footer>
    </>
  );
}

export function Session({ sentenceIds, onMore }: Props): ReactElement {
  const app = useApp();
  const route = useRoute();
  const hasVoice = useVoice() !== undefined;
  const [exercises] = useState(() => {
    const { progress, learner } = app.store.getState();
    const { typing, listening } = learner.settings;
    return planSession(
      route,
      progress,
      sentenceIds,
      { typing, listening: listening && hasVoice },
      seeded(app.services.clock.seed()),
    );
  });
  const [at, setAt] = useState(0);
  const [canListen, setCanListen] = useState(true);

  const exercise = exercises[at];
  const props = (sentenceId: string): ExerciseProps => ({
    sentence: route.sentence(sentenceId),
    onAnswer: (answer) => saveAnswer(app, answer, 'review'),
    onContinue: () => setAt(at + 1),
  });
  return (
    <SessionPage done={at / exercises.length}>
      {match(exercise)
        .with({ type: 'build' }, ({ sentenceId, mode }) => (
          <Build
            key={at}
            {...props(sentenceId)}
            mode={mode === 'heard' && !canListen ? 'tiles' : mode}
            onCannotListen={() => setCanListen(false)}
          />
        ))
        .with({ type: 'correct' }, ({ sentenceId }) => <Correct key={at} {...props(sentenceId)} />)
        .with({ type: 'role' }, ({ sentenceId, role }) => <FindRole key={at} {...props(sentenceId)} role={role} />)
        .with(undefined, () => <SessionEnding onMore={onMore} />)
        .exhaustive()}
    </SessionPage>
  );
}
