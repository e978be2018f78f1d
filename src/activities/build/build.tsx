import CircleX from 'lucide-react-native/icons/circle-x';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { seeded } from '../../course/random';
import { writeOut } from '../../course/writing';
import { useTranslate } from '../../i18n/interface';
import {
  answerOf,
  type Build as BuildState,
  check,
  countHint,
  moveCaret,
  objectTo,
  startBuild,
  takeHint,
} from '../../learning/build';
import type { BuildMode } from '../../learning/review-session';
import { LONGEST_TYPED_ANSWER } from '../../learning/typed-answer';
import { saveObjection, type Withdraw } from '../../state/answers';
import { useApp, useRoute } from '../../state/hooks';
import { useVoice } from '../../state/voice';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { layout } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Body, Footer, Shelf } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import type { ExerciseProps } from '../exercise';
import { LookUpProvider } from '../sentence/look-up';
import { Prompt } from '../sentence/prompt';
import { RoleBands } from '../sentence/role-bands';
import { useMachine } from '../use-machine';
import { Verdict } from '../verdict';
import { AnswerRow } from './answer-row';
import { Bank } from './bank';
import { BuildContext } from './build-context';
import { guidanceFor } from './guidance';
import { Listening } from './listening';
import { useTileMoves } from './use-tile-moves';
import { useTyping } from './use-typing';

interface Props extends ExerciseProps {
  mode?: BuildMode;
  onCannotListen?: () => void;
  /** Makes it a placement item: giving up replaces hints, and there is nothing saved to object to. */
  onPass?: () => void;
}

const styles = StyleSheet.create({
  typed: { minHeight: 112, paddingVertical: 12, fontSize: 20, textAlignVertical: 'top' },
});

export function Build({ sentence, mode = 'tiles', onAnswer, onContinue, onCannotListen, onPass }: Props): ReactElement {
  const t = useTranslate();
  const app = useApp();
  const route = useRoute();
  const theme = useTheme();
  const speak = useVoice();
  const { language } = route.target;
  const { tiles } = sentence.target;
  const withdraw = useRef<Withdraw>(undefined);
  const [typed, setTyped] = useState(mode === 'typed');

  const [build, change] = useMachine<BuildState>(
    () => startBuild(sentence, seeded(app.services.clock.seed())),
    (before, after) => {
      if (after.end !== before.end) {
        withdraw.current?.();
        withdraw.current = onAnswer(answerOf(after, sentence.id));
      } else if (after.checks > before.checks) app.services.haptics.wrong();
    },
  );
  const { places, onPlace, onTakeBack } = useTileMoves(sentence, change);
  const typing = useTyping(sentence, change);
  const onLookUp = useCallback(() => change(countHint), [change]);

  function object(): void {
    change((state) => {
      const built = state.rejected?.map((tile) => tiles[tile]!.text).join(' ') ?? '';
      saveObjection(app, sentence.id, typed ? typing.checked!.text : built);
      return objectTo(state, sentence);
    });
  }

  function showTiles(): void {
    setTyped(false);
    change((state) => ({ ...countHint(state), rejected: undefined }));
  }

  const { end } = build;
  const isEmpty = typed ? typing.text.trim() === '' : build.placed.length === 0;
  const heard = mode === 'heard' && speak !== undefined && !end;
  const guidance = end?.by === 'objected' ? undefined : guidanceFor(build, route, sentence, t);
  const remark = typed ? typing.checked?.remark : undefined;
  const note = end?.by === 'objected' ? t('build.objected') : remark;

  return (
    <BuildContext value={build}>
      <LookUpProvider onLookUp={onLookUp}>
        <Shelf share="28%">
          <Prompt
            task={t(heard ? 'listen.title' : typed ? 'type.title' : 'build.title')}
            sentence={sentence}
            hidden={heard}
            marked={end || typed ? undefined : guidance?.phrase}
          />
        </Shelf>
        <Body key={end?.by} followsEnd={!end && !typed && (!isEmpty || guidance !== undefined)}>
          {heard && <Listening text={sentence.text} speak={speak} onCannotListen={onCannotListen!} />}
          {end && (
            <>
              <Text testID="solution" size="title" language={language}>
                {writeOut(tiles, end.order, language)}
              </Text>
              <RoleBands sentence={sentence} order={end.order} />
            </>
          )}
          {!end && typed && (
            <>
              <Field
                label={t('build.answer')}
                language={language}
                value={typing.text}
                onChangeText={typing.setText}
                onSubmitEditing={typing.submit}
                maxLength={LONGEST_TYPED_ANSWER}
                multiline
                blurOnSubmit
                enterKeyHint="done"
                style={styles.typed}
              />
              {language.hasReadings && (
                <Text size="small" quiet>
                  {t('type.by-reading')}
                </Text>
              )}
            </>
          )}
          {!end && !typed && (
            <AnswerRow
              sentence={sentence}
              guidance={guidance}
              places={places}
              onTakeBack={onTakeBack}
              onCaret={(at) => change((state) => moveCaret(state, at))}
            />
          )}
          {guidance?.kind === 'hint' && <Notice icon={Lightbulb} title={guidance.title} text={guidance.text} />}
          {guidance?.kind === 'wrong' && (
            <Notice icon={CircleX} tint={theme.wrong} title={guidance.title} text={remark ?? guidance.text}>
              {!onPass && <Button kind="text" label={t('build.object')} onPress={object} />}
            </Notice>
          )}
          {!guidance && note !== undefined && <Notice text={note} />}
        </Body>

        {!end && !typed && (
          <Shelf share="38%">
            <Bank sentence={sentence} places={places} onPlace={onPlace} />
          </Shelf>
        )}
        {end ? (
          <Verdict
            kind={({ right: 'right', shown: 'wrong', objected: 'ungraded' } as const)[end.by]}
            title={end.by === 'right' ? undefined : t('build.solution')}
            key={`verdict ${end.by}`}
            sentence={sentence}
            order={end.order}
            onContinue={onContinue}
          />
        ) : (
          <Footer>
            <View style={layout.buttons}>
              {onPass ? (
                <Button kind="plain" grow={1} label={t('placement.pass')} onPress={onPass} />
              ) : (
                <Button
                  kind="plain"
                  grow={1}
                  icon={Lightbulb}
                  label={t(typed ? 'type.show-tiles' : 'build.hint')}
                  onPress={typed ? showTiles : () => change((state) => takeHint(state, sentence))}
                />
              )}
              <Button
                grow={8}
                label={t('build.check')}
                disabled={isEmpty}
                onPress={typed ? typing.submit : () => change((state) => check(state, sentence))}
              />
            </View>
          </Footer>
        )}
      </LookUpProvider>
    </BuildContext>
  );
}
