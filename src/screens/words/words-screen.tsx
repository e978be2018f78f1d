import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import { type ReactElement, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { ListenButton } from '../../activities/sentence/listen-button';
import { LookUpProvider } from '../../activities/sentence/look-up';
import { SentenceRow } from '../../activities/sentence/sentence-row';
import { useTranslate } from '../../i18n/interface';
import { canOpen } from '../../learning/access';
import { wordItems } from '../../learning/progress';
import { nextUnit } from '../../learning/unlocking';
import { useRoute, useStartLevel } from '../../state/hooks';
import { useVoice } from '../../state/voice';
import { Button } from '../../ui/button';
import { SectionTitle } from '../../ui/heading';
import { layout } from '../../ui/layout';
import { Statement } from '../../ui/notice';
import { Body, Footer } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { Page } from '../frame/page';
import { SearchList } from '../frame/search-list';
import { type Standing, useStanding } from '../frame/use-standing';
import { type LearnedWord, WordRow } from './word-row';

const SENTENCES_SHOWN = 12;

function textsOf({ text, meaning, reading, kana }: LearnedWord): (string | undefined)[] {
  return [text, meaning, reading, kana];
}

function NoWords({ standing: { progress, entitlement, now } }: { standing: Standing }): ReactElement {
  const t = useTranslate();
  const route = useRoute();
  const next = nextUnit(route, progress, useStartLevel());
  const unit = next && canOpen(next, entitlement, now) ? next : route.units[0]!;
  return (
    <>
      <Body>
        <Statement icon={BookOpen} title={t('words.empty')} />
      </Body>
      <Footer>
        <Button label={t('words.first-unit')} onPress={() => router.push(`/unit/${unit.id}`)} />
      </Footer>
    </>
  );
}

function WordSentences({
  word,
  standing,
  onClose,
}: {
  word: LearnedWord;
  standing: Standing;
  onClose: () => void;
}): ReactElement {
  const t = useTranslate();
  const route = useRoute();
  const [shown, setShown] = useState(SENTENCES_SHOWN);
  const met = route.sentenceIdsOf(word.id).filter((id) => standing.progress[route.patternOf(id)!.unitId]);
  return (
    <Sheet title={word.text} titleLanguage={route.target.language} onClose={onClose}>
      <LookUpProvider>
        <View style={layout.row}>
          <Text size="large" style={layout.fill}>
            {word.meaning}
          </Text>
          <ListenButton text={word.text} />
        </View>
        <SectionTitle>{t('word.sentences')}</SectionTitle>
        {met.slice(0, shown).map((id) => (
          <SentenceRow key={id} sentence={route.sentence(id)} />
        ))}
        {met.length > shown && (
          <Button kind="text" label={t('xray.more')} onPress={() => setShown(shown + SENTENCES_SHOWN)} />
        )}
      </LookUpProvider>
    </Sheet>
  );
}

export function WordsScreen(): ReactElement {
  const t = useTranslate();
  const route = useRoute();
  const speak = useVoice();
  const standing = useStanding();
  const { progress, now } = standing;
  const [opened, setOpened] = useState<LearnedWord>();
  const words = useMemo(() => {
    const items = wordItems(progress);
    const learned = route.units.flatMap(({ wordIds }) => wordIds).filter((id) => items.has(id));
    return learned.map((id) => ({ ...route.word(id), item: items.get(id)! }));
  }, [route, progress]);
  const open = useCallback(
    (word: LearnedWord) => {
      setOpened(word);
      void speak?.(word.text);
    },
    [speak],
  );

  return (
    <Page title={t('words.title')}>
      {words.length === 0 ? (
        <NoWords standing={standing} />
      ) : (
        <SearchList
          label={t('words.search')}
          items={words}
          textsOf={textsOf}
          renderItem={(word) => <WordRow word={word} now={now} onPress={open} />}
        />
      )}
      {opened && <WordSentences word={opened} standing={standing} onClose={() => setOpened(undefined)} />}
    </Page>
  );
}
