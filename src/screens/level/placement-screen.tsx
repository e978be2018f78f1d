import Compass from 'lucide-react-native/icons/compass';
import { type ReactElement, useRef, useState } from 'react';
import { Build } from '../../activities/build/build';
import { useTranslate } from '../../i18n/interface';
import { advisedLevel, PLACEMENT_ITEMS, placementSentenceId } from '../../learning/placement';
import { useApp, useRoute } from '../../state/hooks';
import { Button } from '../../ui/button';
import { Statement } from '../../ui/notice';
import { Body, Footer } from '../../ui/screen';
import { goBack } from '../frame/navigation';
import { SessionPage } from '../frame/page';
import { LevelCard } from './level-card';
import { ProposedRoute, useStartAt } from './proposed-route';

function Advice({ answers }: { answers: boolean[] }): ReactElement {
  const t = useTranslate();
  const startAt = useStartAt();
  const level = advisedLevel(answers);
  return (
    <>
      <Body>
        <Statement
          icon={Compass}
          title={t('placement.result', { level })}
          text={t('placement.score', { right: answers.filter(Boolean).length, total: answers.length })}
        />
        <LevelCard level={level} />
      </Body>
      <Footer>
        <Button label={t('level.start', { level })} onPress={() => startAt(level)} />
        <Button kind="text" label={t('placement.other')} onPress={goBack} />
      </Footer>
    </>
  );
}

function Placement(): ReactElement {
  const route = useRoute();
  const [seed] = useState(useApp().services.clock.seed);
  const [answers, setAnswers] = useState<boolean[]>([]);
  const wasClean = useRef(false);
  return (
    <SessionPage done={answers.length / PLACEMENT_ITEMS}>
      {answers.length < PLACEMENT_ITEMS ? (
        <Build
          key={answers.length}
          sentence={route.sentence(placementSentenceId(route, answers, seed))}
          onAnswer={({ outcome }) => void (wasClean.current = outcome === 'correct')}
          onContinue={() => setAnswers([...answers, wasClean.current])}
          onPass={() => setAnswers([...answers, false])}
        />
      ) : (
        <Advice answers={answers} />
      )}
    </SessionPage>
  );
}

export function PlacementScreen(): ReactElement {
  return (
    <ProposedRoute>
      <Placement />
    </ProposedRoute>
  );
}
