import Snail from 'lucide-react-native/icons/snail';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../../i18n/interface';
import type { Speak } from '../../state/voice';
import { Button } from '../../ui/button';
import { layout } from '../../ui/layout';

interface Props {
  text: string;
  speak: Speak;
  onCannotListen: () => void;
}

/** The prompt of a build that is heard and not read. */
export function Listening({ text, speak, onCannotListen }: Props): ReactElement {
  const t = useTranslate();
  const play = (pace?: 'slow'): void =>
    void speak(text, pace).then((outcome) => outcome === 'failed' && onCannotListen());
  const playFirst = useEffectEvent(() => play());
  useEffect(() => playFirst(), []);
  return (
    <View style={layout.buttons}>
      <Button kind="plain" grow={1} icon={Volume2} label={t('action.listen')} onPress={play} />
      <Button kind="plain" grow={1} icon={Snail} label={t('action.listen-slowly')} onPress={() => play('slow')} />
      <Button kind="text" grow={1} label={t('listen.cannot')} onPress={onCannotListen} />
    </View>
  );
}
