import CircleX from 'lucide-react-native/icons/circle-x';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { tileSpelled } from '../course/lexicon';
import { seeded } from '../course/random';
import { quote, wordNote } from '../course/wording';
import { writtenTiles } from '../course/writing';
import { useTranslate } from '../i18n/interface';
import {
  type Correcting,
  correctionAnswer,
  dealCorrection,
  isLocated,
  NOT_CORRECTED,
  tapTile,
} from '../learning/correction';
import { useApp, useRoute } from '../state/hooks';
import { Direction } from '../ui/direction';
import { Heading } from '../ui/heading';
import { layout } from '../ui/layout';
import { Notice } from '../ui/notice';
import { Body } from '../ui/screen';
import { useTheme } from '../ui/theme';
import type { ExerciseProps } from './exercise';
import { LookUpProvider } from './sentence/look-up';
import { Marks } from './sentence/marks';
import { Prompt } from './sentence/prompt';
import { RoleBands } from './sentence/role-bands';
import { TileButton } from './sentence/tile-button';
import { TileFace } from './sentence/tile-face';
import { useMachine } from './use-machine';
import { Verdict } from './verdict';

const styles = StyleSheet.create({
  faulty: { marginVertical: 20, rowGap: 10 },
  withMarks: { flexDirection: 'row', gap: 4, maxWidth: '100%' },
});

export function Correct({ sentence, onAnswer, onContinue }: ExerciseProps): ReactElement {
  const t = useTranslate();
  const route = useRoute();
  const theme = useTheme();
  const { clock } = useApp().services;
  const { language } = route.target;
  const [correction] = useState(() => dealCorrection(sentence, language, seeded(clock.seed())));
  const [state, change] = useMachine<Correcting>(
    () => NOT_CORRECTED,
    (before, after) => after.picked !== before.picked && onAnswer(correctionAnswer(after, sentence.id)),
  );
  const { spellings, order, from, to, options } = correction;
  const { picked } = state;
  const located = isLocated(state);
  const texts = writtenTiles(spellings, order, language);

  return (
    <LookUpProvider onLookUp={() => change((now) => ({ ...now, lookedUp: true }))}>
      <Body followsEnd={located && !picked}>
        <Prompt task={t('correct.title')} sentence={sentence} />
        {picked ? (
          <>
            <RoleBands sentence={sentence} />
            {picked.note && (
              <Notice
                icon={CircleX}
                tint={theme.wrong}
                title={quote(route, picked.text)}
                text={wordNote(route, picked.note)}
              />
            )}
            {picked.note?.id !== correction.note.id && (
              <Notice icon={Lightbulb} text={wordNote(route, correction.note)} />
            )}
          </>
        ) : (
          <Direction language={language} testID="faulty" style={[layout.wrap, styles.faulty]}>
            {spellings.map(({ text, reading }, at) => (
              <View key={at} style={styles.withMarks}>
                {at === 0 && <Marks gap={order.gaps[0]!} />}
                <TileButton
                  label={texts[at]!}
                  word={tileSpelled(text, route.target, sentence.target.tiles)}
                  style={layout.shrink}
                  onPress={() => change((now) => tapTile(now, correction, at))}
                >
                  <TileFace
                    text={texts[at]!}
                    reading={reading}
                    look={located && at >= from && at < to ? 'wrong' : state.misses.includes(at) ? 'right' : 'plain'}
                  />
                </TileButton>
                <Marks gap={order.gaps[at + 1]!} />
              </View>
            ))}
          </Direction>
        )}
        {!located && state.misses.length > 0 && <Notice key={state.misses.length} text={t('correct.not-here')} />}
        {located && !picked && (
          <>
            <View style={layout.grow} />
            <Heading aria-level={2} bold>
              {t('correct.choose')}
            </Heading>
            <View testID="options" style={layout.stack}>
              {options.map((option) => (
                <TileButton
                  key={option.text}
                  label={option.text}
                  word={tileSpelled(option.text, route.target, sentence.target.tiles)}
                  onPress={() => change((now) => (now.picked ? now : { ...now, picked: option }))}
                >
                  <TileFace text={option.text} reading={option.reading} />
                </TileButton>
              ))}
            </View>
          </>
        )}
      </Body>
      {picked && (
        <Verdict
          kind={picked.note || !state.found ? 'wrong' : 'right'}
          title={state.found ? undefined : t('build.solution')}
          sentence={sentence}
          onContinue={onContinue}
        />
      )}
    </LookUpProvider>
  );
}
