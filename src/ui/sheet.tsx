import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type TextLanguage, useInterfaceLanguage, useTranslate } from '../i18n/interface';
import { IconButton } from './button';
import { Direction } from './direction';
import { layout } from './layout';
import { Text } from './text';
import { COLUMN, GUTTER, useTheme } from './theme';

interface Props {
  title: string;
  titleLanguage?: TextLanguage;
  onClose: () => void;
  children: ReactNode;
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end' },
  sheet: { ...COLUMN, maxHeight: '85%', borderTopLeftRadius: 24, borderTopRightRadius: 24 },
  head: { paddingStart: GUTTER, paddingEnd: 4, paddingTop: 8 },
  content: { paddingHorizontal: GUTTER, gap: 12 },
});

/** A dialog at the bottom of the screen. */
export function Sheet({ title, titleLanguage, onClose, children }: Props): ReactElement {
  const t = useTranslate();
  const theme = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <Direction language={useInterfaceLanguage()} style={[styles.scrim, { backgroundColor: theme.scrim }]}>
        <Pressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <View style={[styles.sheet, { backgroundColor: theme.page }]}>
          <View style={[layout.row, styles.head]}>
            <Text role="heading" size="title" bold language={titleLanguage} style={layout.shrink}>
              {title}
            </Text>
            <View style={layout.grow} />
            <IconButton label={t('action.close')} icon={X} onPress={onClose} />
          </View>
          <ScrollView tabIndex={0} contentContainerStyle={[styles.content, { paddingBottom: GUTTER + bottom }]}>
            {children}
          </ScrollView>
        </View>
      </Direction>
    </Modal>
  );
}
