import Volume2 from 'lucide-react-native/icons/volume-2';
import { type ReactElement, useEffect } from 'react';
import { useTranslate } from '../../i18n/interface';
import { useApp } from '../../state/hooks';
import { useVoice } from '../../state/voice';
import { IconButton } from '../../ui/button';

/** Hidden where the device has no voice for the target language. */
export function ListenButton({ text, color }: { text: string; color?: string }): ReactElement | null {
  const t = useTranslate();
  const speak = useVoice();
  const { speech } = useApp().services;
  useEffect(() => () => speech.stop(), [speech]);
  return speak ? (
    <IconButton label={t('action.listen')} icon={Volume2} color={color} onPress={() => void speak(text)} />
  ) : null;
}
