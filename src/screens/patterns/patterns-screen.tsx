import { router } from 'expo-router';
import { type ReactElement, useCallback } from 'react';
import type { Pattern } from '../../course/route';
import { useTranslate } from '../../i18n/interface';
import { useRoute } from '../../state/hooks';
import { Page } from '../frame/page';
import { SearchList } from '../frame/search-list';
import { useStanding } from '../frame/use-standing';
import { PatternRow } from './pattern-row';

export function PatternsScreen(): ReactElement {
  const t = useTranslate();
  const route = useRoute();
  const standing = useStanding();
  // A learner may look for "weil" or for "because", so both languages' cards are searched.
  const textsOf = useCallback(
    (pattern: Pattern) => {
      const cards = [route.source, route.target].flatMap(({ units }) =>
        units.find(({ id }) => id === pattern.unitId)!.patterns.filter(({ id }) => id === pattern.id),
      );
      const words = cards.flatMap(({ name, shapes, forms }) => [
        name,
        ...forms,
        ...shapes.map((shape) => shape.map(({ text }) => text).join(' ')),
      ]);
      return [pattern.level, route.unit(pattern.unitId)!.title, ...words];
    },
    [route],
  );
  return (
    <Page title={t('patterns.title')}>
      <SearchList
        label={t('patterns.search')}
        items={route.patterns}
        textsOf={textsOf}
        renderItem={(pattern) => (
          <PatternRow pattern={pattern} standing={standing} onPress={() => router.push(`/pattern/${pattern.id}`)} />
        )}
      />
    </Page>
  );
}
