import ScanText from 'lucide-react-native/icons/scan-text';
import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { Sentence } from '../../course/route';
import { useTranslate } from '../../i18n/interface';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { XRay } from '../x-ray/x-ray';
import { SentenceText } from './sentence-text';

interface Props {
  sentence: Sentence;
  speaker?: string;
  /** Keeps the translation back until the sentence is tapped. */
  untranslated?: boolean;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, paddingVertical: 8, paddingEnd: 4 },
});

/** A sentence in a story or a list. A tap opens its X-ray. */
export function SentenceRow({ sentence, speaker, untranslated = false }: Props): ReactElement {
  const t = useTranslate();
  const { accent } = useTheme();
  const [state, setState] = useState<'unseen' | 'open' | 'seen'>(untranslated ? 'unseen' : 'seen');
  const open = (): void => setState('open');
  return (
    <View>
      <Card testID="sentence" style={styles.card}>
        <Pressable accessible={false} tabIndex={-1} onPress={open} style={layout.fill}>
          {speaker !== undefined && (
            <Text size="small" bold color={accent}>
              {speaker}
            </Text>
          )}
          <SentenceText sentence={sentence} onPress={open} />
          {state !== 'unseen' && <Text quiet>{sentence.prompt}</Text>}
        </Pressable>
        <IconButton label={t('xray.button')} icon={ScanText} color={accent} onPress={open} />
      </Card>
      {state === 'open' && <XRay sentence={sentence} onClose={() => setState('seen')} />}
    </View>
  );
}
