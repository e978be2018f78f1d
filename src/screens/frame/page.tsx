import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../i18n/interface';
import { IconButton } from '../../ui/button';
import { Heading } from '../../ui/heading';
import { Bar } from '../../ui/meters';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TopBar } from '../../ui/top-bar';
import { goBack } from './navigation';

const styles = StyleSheet.create({ rest: { flex: 1, paddingEnd: 12 } });

export function Page({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const t = useTranslate();
  return (
    <Screen>
      <TopBar>
        <IconButton label={t('action.back')} icon={ArrowLeft} mirrors onPress={goBack} />
        <Heading size="large" bold style={styles.rest}>
          {title}
        </Heading>
      </TopBar>
      {children}
    </Screen>
  );
}

/** A run of exercises, under its progress bar. */
export function SessionPage({
  done,
  caption,
  children,
}: {
  done: number;
  caption?: string;
  children: ReactNode;
}): ReactElement {
  const t = useTranslate();
  return (
    <Screen>
      <TopBar>
        <IconButton label={t('unit.leave')} icon={X} onPress={goBack} />
        <View style={styles.rest}>
          {caption !== undefined && (
            <Text size="caption" bold quiet>
              {caption}
            </Text>
          )}
          <Bar label={t('unit.progress')} value={done} />
        </View>
      </TopBar>
      {children}
    </Screen>
  );
}
