import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Unit } from '../../course/route';
import { useTranslate } from '../../i18n/interface';
import { useRoute } from '../../state/hooks';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Lesson } from '../lesson';
import { ListenButton } from '../sentence/listen-button';
import { StoryLines } from './story-lines';

export function Story({ unit, onContinue }: { unit: Unit; onContinue: () => void }): ReactElement {
  const t = useTranslate();
  const route = useRoute();
  return (
    <Lesson kind={t('story.title')} title={unit.title} onContinue={onContinue}>
      <View style={layout.row}>
        <Text size="small" quiet style={layout.fill}>
          {t('story.tip')}
        </Text>
        <ListenButton text={unit.storyIds.map((id) => route.sentence(id).text).join('\n')} />
      </View>
      <StoryLines unit={unit} />
    </Lesson>
  );
}
