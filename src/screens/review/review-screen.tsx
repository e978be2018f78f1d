import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { type ReactElement, useState } from 'react';
import { formatDate } from '../../i18n/formats';
import { useInterfaceLanguage, useTranslate } from '../../i18n/interface';
import { canOpen } from '../../learning/access';
import { dueSentenceIds, nextDueAt } from '../../learning/due';
import { weakestPatterns } from '../../learning/power';
import { useApp, useRoute } from '../../state/hooks';
import { Button } from '../../ui/button';
import { SectionTitle } from '../../ui/heading';
import { Statement } from '../../ui/notice';
import { Body, Footer } from '../../ui/screen';
import { goBack } from '../frame/navigation';
import { Page } from '../frame/page';
import { useStanding } from '../frame/use-standing';
import { PatternRow } from '../patterns/pattern-row';
import { Session } from './session';

const PATTERNS_OFFERED = 3;

function NothingDue(): ReactElement {
  const t = useTranslate();
  const route = useRoute();
  const language = useInterfaceLanguage();
  const standing = useStanding();
  const { progress, entitlement, now } = standing;
  const next = nextDueAt(route, progress);
  const weakest = weakestPatterns(route.patterns, progress).filter(({ unitId }) =>
    canOpen(route.unit(unitId)!, entitlement, now),
  );
  return (
    <Page title={t('review.title')}>
      <Body>
        <Statement
          icon={CalendarCheck}
          title={
            next === undefined
              ? t('review.none-yet')
              : t('review.empty', { time: formatDate(next, 'moment', language) })
          }
        />
        {weakest.length > 0 && <SectionTitle>{t('review.weakest')}</SectionTitle>}
        {weakest.slice(0, PATTERNS_OFFERED).map((pattern) => (
          <PatternRow
            key={pattern.id}
            pattern={pattern}
            standing={standing}
            onPress={() => router.push(`/practice/${pattern.id}`)}
          />
        ))}
      </Body>
      <Footer>
        <Button kind="plain" label={t('patterns.title')} onPress={() => router.push('/patterns')} />
        <Button label={t('action.home')} onPress={goBack} />
      </Footer>
    </Page>
  );
}

export function ReviewScreen(): ReactElement {
  const route = useRoute();
  const { store, services } = useApp();
  const dueNow = (): string[] => dueSentenceIds(route, store.getState().progress, services.clock.now());
  const [{ due, round }, setSession] = useState(() => ({ due: dueNow(), round: 0 }));
  return due.length > 0 ? (
    <Session key={round} sentenceIds={due} onMore={() => setSession({ due: dueNow(), round: round + 1 })} />
  ) : (
    <NothingDue />
  );
}
