import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useRoute } from '../../state/hooks';
import { Text } from '../../ui/text';

const styles = StyleSheet.create({ marks: { alignSelf: 'center' } });

/** The punctuation beside a tile, if there is any. */
export function Marks({ gap }: { gap: string }): ReactElement | null {
  const { language } = useRoute().target;
  return gap.trim() ? (
    <Text size="title" bold language={language} style={styles.marks}>
      {gap.trim()}
    </Text>
  ) : null;
}
