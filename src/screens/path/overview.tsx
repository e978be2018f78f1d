import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslate } from '../../i18n/interface';
import { dueSentenceIds } from '../../learning/due';
import { useRoute } from '../../state/hooks';
import { CardButton } from '../../ui/card';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/text';
import { wordWidth } from '../../ui/text-sizes';
import { useTheme } from '../../ui/theme';
import type { Standing } from '../frame/use-standing';
import { PowerRing } from '../progress/power-ring';

const styles = StyleSheet.create({
  power: { flexGrow: 1, padding: 12 },
  due: { flexGrow: 1, justifyContent: 'center', gap: 0, paddingVertical: 10 },
});

export function Overview({ standing: { progress, now } }: { standing: Standing }): ReactElement {
  const t = useTranslate();
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  // The cards stand one above the other where a word would not fit beside its neighbour.
  const roomFor = (label: string): number => Math.min(180, wordWidth(label, 'small') * fontScale);
  const due = dueSentenceIds(useRoute(), progress, now).length;
  const { fill, text } = due > 0 ? theme.main : { fill: theme.card, text: theme.text };
  return (
    <View style={layout.buttons}>
      <CardButton
        onPress={() => router.push('/progress')}
        style={[layout.row, styles.power, { flexBasis: 94 + roomFor(t('path.power')) }]}
      >
        <PowerRing progress={progress} size={56} />
        <Text size="small" bold style={layout.fill}>
          {t('path.power')}
        </Text>
      </CardButton>
      <CardButton
        onPress={() => router.push('/review')}
        style={[styles.due, { backgroundColor: fill, flexBasis: 32 + roomFor(t('path.due')) }]}
      >
        <Text testID="due" size="sentence" bold color={text}>
          {due}
        </Text>
        <Text size="small" bold color={text}>
          {t('path.due')}
        </Text>
      </CardButton>
    </View>
  );
}
