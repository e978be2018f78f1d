import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslate } from '../../i18n/interface';
import { useVoice } from '../../state/voice';
import { IconButton } from '../../ui/button';

/** Hidden where the device has no voice for the target language. */
export function ListenButton({ text, color }: { text: string; color?: string }): ReactElement | null {
  const t = useTranslate();
  const speak = useVoice();
  return speak ? (
    <IconButton label={t('action.listen')} icon={Volume2} color={color} onPress={() => void speak(text)} />
  ) : null;
}
