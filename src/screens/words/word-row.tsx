import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Word } from '../../course/route';
import { formatDate } from '../../i18n/formats';
import { useInterfaceLanguage, useTranslate } from '../../i18n/interface';
import { isDue, TOP_BOX } from '../../learning/leitner';
import type { ReviewItem } from '../../learning/progress';
import { useRoute } from '../../state/hooks';
import { CardButton } from '../../ui/card';
import { Direction } from '../../ui/direction';
import { layout } from '../../ui/layout';
import { Pips } from '../../ui/meters';
import { Text } from '../../ui/text';

export interface LearnedWord extends Word {
  item: ReviewItem;
}

interface Props {
  word: LearnedWord;
  now: number;
  onPress: (word: LearnedWord) => void;
}

const styles = StyleSheet.create({ card: { gap: 4 }, strength: { width: 64 } });

export const WordRow = memo(function WordRow({ word, now, onPress }: Props): ReactElement {
  const t = useTranslate();
  const route = useRoute();
  const spoken = useInterfaceLanguage();
  const { language } = route.target;
  const { box, dueAt } = word.item;
  return (
    <CardButton testID="word" onPress={() => onPress(word)} style={styles.card}>
      <View style={layout.wrap}>
        <Text size="large" bold language={language} style={layout.within}>
          {word.text}
        </Text>
        {word.reading !== undefined && <Text quiet>{word.reading}</Text>}
        <View style={layout.grow} />
        <Text style={layout.within}>{word.meaning}</Text>
      </View>
      <Direction language={language}>
        <Text size="small" quiet language={language}>
          {route.sentence(route.sentenceIdsOf(word.id)[0]!).text}
        </Text>
      </Direction>
      <View style={layout.row}>
        <View style={styles.strength}>
          <Pips
            label={t('words.strength', { box })}
            fills={Array.from({ length: TOP_BOX }, (_, at) => Number(at < box))}
            height={8}
          />
        </View>
        <Text size="caption" quiet style={layout.fill}>
          {isDue(word.item, now) ? t('words.due-now') : t('words.due', { date: formatDate(dueAt, 'day', spoken) })}
        </Text>
      </View>
    </CardButton>
  );
});
