import type { ReactElement } from 'react';
import type { Unit } from '../../course/route';
import { personName } from '../../course/wording';
import { useTranslate } from '../../i18n/interface';
import { useRoute } from '../../state/hooks';
import { SentenceRow } from '../sentence/sentence-row';

export function StoryLines({ unit }: { unit: Unit }): ReactElement[] {
  const t = useTranslate();
  const route = useRoute();
  return unit.storyIds.map((id) => {
    const sentence = route.sentence(id);
    const speaker = sentence.target.context?.by?.map((who) => personName(route, who, t)).join(' + ');
    return <SentenceRow key={id} sentence={sentence} speaker={speaker} untranslated />;
  });
}
