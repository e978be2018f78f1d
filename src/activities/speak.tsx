import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { type ReactElement, useEffect, useState, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import type { Sentence } from '../course/route';
import { useTranslate } from '../i18n/interface';
import { useApp } from '../state/hooks';
import { useVoice } from '../state/voice';
import { Button } from '../ui/button';
import { Heading } from '../ui/heading';
import { layout } from '../ui/layout';
import { Notice } from '../ui/notice';
import { Body, Footer } from '../ui/screen';
import { Text } from '../ui/text';
import { useTheme } from '../ui/theme';
import { SentenceText } from './sentence/sentence-text';

interface Props {
  sentence: Sentence;
  onContinue: () => void;
  /** Leaves out the rest of the unit's speaking. */
  onSkip: () => void;
}

export function Speak({ sentence, onContinue, onSkip }: Props): ReactElement {
  const t = useTranslate();
  const theme = useTheme();
  const speak = useVoice();
  const { recorder, speech } = useApp().services;
  const { status } = useSyncExternalStore(recorder.subscribe, recorder.state);
  const [voiceFailed, setVoiceFailed] = useState(false);
  useEffect(() => () => recorder.discard(), [recorder]);

  const recording = status === 'recording';
  const playing = status === 'playing';
  const recorded = status === 'recorded' || playing;

  function quietly(action: () => Promise<void>): () => void {
    return () => {
      speech.stop();
      void action();
    };
  }

  return (
    <>
      <Body>
        <Heading size="small" bold quiet>
          {t('speak.title')}
        </Heading>
        <View style={layout.grow} />
        <SentenceText sentence={sentence} large />
        <Text quiet>{sentence.prompt}</Text>
        <View style={layout.buttons}>
          <Button
            kind="plain"
            grow={1}
            icon={Volume2}
            label={t('action.listen')}
            disabled={!speak || recording}
            onPress={() => void speak?.(sentence.text).then((outcome) => setVoiceFailed(outcome === 'failed'))}
          />
          <Button
            kind="plain"
            grow={1}
            icon={playing ? Square : Play}
            label={t(playing ? 'speak.stop' : 'speak.play')}
            disabled={!recorded}
            onPress={quietly(() => (playing ? recorder.stop() : recorder.play()))}
          />
        </View>
        {(!speak || voiceFailed) && (
          <Text size="small" quiet>
            {t('speak.no-voice')}
          </Text>
        )}
        <View style={layout.grow} />
        {recording && <Notice icon={Mic} tint={theme.bands.subject} text={t('speak.recording')} />}
        {status === 'failed' && <Notice icon={MicOff} tint={theme.wrong} text={t('speak.failed')} />}
        {status === 'denied' ? (
          <Notice icon={MicOff} title={t('speak.denied')} text={t('speak.reason')}>
            {recorder.openSettings ? (
              <Button kind="plain" label={t('speak.open-settings')} onPress={recorder.openSettings} />
            ) : (
              <Text quiet>{t('speak.browser-steps')}</Text>
            )}
          </Notice>
        ) : (
          <Text size="small" quiet centred>
            {t('speak.private')}
          </Text>
        )}
      </Body>
      <Footer>
        <View style={layout.buttons}>
          {!recorded && <Button kind="plain" grow={1} label={t('action.skip')} onPress={onSkip} />}
          <Button
            kind={recorded ? 'plain' : 'main'}
            grow={recorded ? 1 : 6}
            icon={recording ? Square : Mic}
            label={t(recording ? 'speak.stop' : 'speak.record')}
            onPress={quietly(() => (recording ? recorder.stop() : recorder.record(sentence.id)))}
          />
          {recorded && <Button grow={6} label={t('action.continue')} onPress={onContinue} />}
        </View>
      </Footer>
    </>
  );
}
