import type { ReactElement } from 'react';
import { useRoute, useSetting } from '../../state/hooks';
import { type Props as TextProps, Text } from '../../ui/text';

interface Props extends Pick<TextProps, 'size' | 'bold' | 'color' | 'centred'> {
  text: string;
  reading?: string;
}

const LATIN = { tag: 'und-Latn', rtl: false, nativeName: 'Latin' };

/** Target-language text, under its reading where the learner wants one. */
export function Ruby({ text, reading, size = 'large', color, centred = true, bold }: Props): ReactElement {
  const { language } = useRoute().target;
  const showsReadings = useSetting('readings');
  return (
    <>
      {showsReadings && reading !== undefined && (
        <Text aria-hidden size="caption" quiet color={color} centred={centred} language={LATIN}>
          {reading}
        </Text>
      )}
      <Text size={size} bold={bold} color={color} centred={centred} language={language}>
        {text}
      </Text>
    </>
  );
}
