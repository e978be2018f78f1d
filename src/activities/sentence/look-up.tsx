import { createContext, type ReactElement, type ReactNode, useCallback, useContext, useState } from 'react';
import { View } from 'react-native';
import { isLabel } from '../../course/keys';
import type { Spelling, Tile } from '../../course/pack';
import { glossOf } from '../../course/wording';
import { useTranslate } from '../../i18n/interface';
import { useRoute } from '../../state/hooks';
import { Card } from '../../ui/card';
import { layout } from '../../ui/layout';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { Fact } from './fact';
import { ListenButton } from './listen-button';

export type Glossed = Spelling & Pick<Tile, 'keys' | 'sense'>;

const LookUpContext = createContext<(word: Glossed) => void>(() => undefined);

/** Shows a word's meaning and dictionary form. */
export function useLookUp(): (word: Glossed) => void {
  return useContext(LookUpContext);
}

function WordSheet({ word, onClose }: { word: Glossed; onClose: () => void }): ReactElement {
  const t = useTranslate();
  const route = useRoute();
  const { language } = route.target;
  const forms = [...new Set(word.keys)].filter((key) => !isLabel(key)).map((id) => route.word(id));
  return (
    <Sheet title={word.text} titleLanguage={language} onClose={onClose}>
      {word.reading !== undefined && <Text quiet>{word.reading}</Text>}
      <Card>
        <View style={layout.row}>
          <Fact label={t('xray.meaning')} text={glossOf(route, word, t)} style={layout.fill} />
          <ListenButton text={word.text} />
        </View>
        {forms.length > 0 && (
          <Fact label={t('word.form')}>
            {forms.map(({ id, text, reading, meaning }) => (
              <View key={id} style={layout.wrap}>
                <Text size="large" bold language={language}>
                  {text}
                </Text>
                {reading !== undefined && <Text quiet>{reading}</Text>}
                {forms.length > 1 && <Text>{meaning}</Text>}
              </View>
            ))}
          </Fact>
        )}
      </Card>
    </Sheet>
  );
}

/** `onLookUp` lets an exercise count the help. */
export function LookUpProvider({
  onLookUp,
  children,
}: {
  onLookUp?: (word: Glossed) => void;
  children: ReactNode;
}): ReactElement {
  const [word, setWord] = useState<Glossed>();
  const lookUp = useCallback(
    (wanted: Glossed) => {
      setWord(wanted);
      onLookUp?.(wanted);
    },
    [onLookUp],
  );
  return (
    <LookUpContext value={lookUp}>
      {children}
      {word && <WordSheet word={word} onClose={() => setWord(undefined)} />}
    </LookUpContext>
  );
}
