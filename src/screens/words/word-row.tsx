import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Word } from '../../course/route';
import { formatDate } from '../../i18n/formats';
import { useInterfaceLanguage, useTranslate } from '../../i18n/interface';
import { isDue, TOP_BOX } from '../../learning/leitner';
import type { ReviewItem } from '../../learning/progress';
import { useRoute } from '../../state/hooks';
import { AfterFirstFrame } from '../../ui/after-first-frame';
import { CardButton } from '../../ui/card';
import { Direction } from '../../ui/direction';
import { layout } from '../../ui/layout';
import { Bar } from '../../ui/meters';
import { Text } from '../../ui/text';

export interface LearnedWord extends Word {
  item: ReviewItem;
}

interface Props {
  word: LearnedWord;
  now: number;
  onPress: (word: LearnedWord) => void;
}

const styles = StyleSheet.create({ card: { gap: 4 }, schedule: { minHeight: 18 }, strength: { width: 64 } });

function Schedule({ box, dueAt }: { box: number; dueAt?: number }): ReactElement {
  const t = useTranslate();
  const spoken = useInterfaceLanguage();
  return (
    <>
      <View style={styles.strength}>
        <Bar label={t('words.strength', { box })} value={box / TOP_BOX} />
      </View>
      <Text size="caption" quiet style={layout.fill}>
        {dueAt === undefined ? t('words.due-now') : t('words.due', { date: formatDate(dueAt, 'day', spoken) })}
      </Text>
    </>
  );
}

export const WordRow = memo(function WordRow({ word, now, onPress }: Props): ReactElement {
  const route = useRoute();
  const { language } = route.target;
  return (
    <CardButton testID="word" onPress={() => onPress(word)} style={styles.card}>
      <View style={layout.wrap}>
        <Text size="large" bold language={language}>
          {word.text}
        </Text>
        {word.reading !== undefined && <Text quiet>{word.reading}</Text>}
        <View style={layout.grow} />
        <Text>{word.meaning}</Text>
      </View>
      <Direction language={language}>
        <Text size="small" quiet language={language}>
          {route.sentence(route.sentenceIdsOf(word.id)[0]!).text}
        </Text>
      </Direction>
      <View style={[layout.row, styles.schedule]}>
        <AfterFirstFrame>
          <Schedule box={word.item.box} dueAt={isDue(word.item, now) ? undefined : word.item.dueAt} />
        </AfterFirstFrame>
      </View>
    </CardButton>
  );
});
