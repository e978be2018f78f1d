import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { PatternCard } from '../../activities/pattern-card';
import { SentenceRow } from '../../activities/sentence/sentence-row';
import { seeded, shuffled } from '../../course/random';
import type { Pattern } from '../../course/route';
import { useTranslate } from '../../i18n/interface';
import { useApp, useRoute } from '../../state/hooks';
import { Button } from '../../ui/button';
import { SectionTitle } from '../../ui/heading';
import { Body, Footer } from '../../ui/screen';
import { NotFound } from '../frame/dead-end';
import { Page } from '../frame/page';
import { PremiumGate } from '../frame/premium-gate';
import { useStanding } from '../frame/use-standing';
import { Session } from '../review/session';
import { MasteryLine } from './pattern-row';

interface Props {
  pattern: Pattern;
}

function Reference({ pattern }: Props): ReactElement {
  const t = useTranslate();
  const route = useRoute();
  const { progress } = useStanding();
  return (
    <Page title={pattern.name}>
      <Body>
        <MasteryLine pattern={pattern} progress={progress} />
        <PatternCard pattern={pattern} />
        <SectionTitle>{t('unit.sentences')}</SectionTitle>
        {pattern.sentenceIds.map((id) => (
          <SentenceRow key={id} sentence={route.sentence(id)} />
        ))}
      </Body>
      <Footer>
        <Button label={t('patterns.practice')} onPress={() => router.push(`/practice/${pattern.id}`)} />
      </Footer>
    </Page>
  );
}

function Practice({ pattern }: Props): ReactElement {
  const [seed] = useState(useApp().services.clock.seed);
  return <Session sentenceIds={shuffled(pattern.sentenceIds, seeded(seed))} />;
}

/** Shows the pattern that the link names, to those who may open its unit. */
function LinkedPattern({ view: View }: { view: (props: Props) => ReactElement }): ReactElement {
  const route = useRoute();
  const { id } = useLocalSearchParams();
  const pattern = route.patterns.find((each) => each.id === id);
  if (!pattern) return <NotFound />;
  return (
    <PremiumGate key={pattern.id} unit={route.unit(pattern.unitId)!}>
      <View pattern={pattern} />
    </PremiumGate>
  );
}

export function PatternScreen(): ReactElement {
  return <LinkedPattern view={Reference} />;
}

export function PracticeScreen(): ReactElement {
  return <LinkedPattern view={Practice} />;
}
