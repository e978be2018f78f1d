import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { announce } from './announce';
import { Card } from './card';
import { Heading } from './heading';
import { Badge, Icon } from './icon';
import { layout } from './layout';
import { Text } from './text';
import { type Tint, useTheme } from './theme';

interface Props {
  icon?: LucideIcon;
  title?: string;
  text?: string;
  tint?: Tint;
  children?: ReactNode;
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 12 },
  statement: { flexGrow: 1, gap: 12, paddingVertical: 24 },
});

/** For an element whose text a screen reader should say as soon as it appears or changes. */
export function useAlert(...message: (string | undefined)[]): { role: 'alert' } {
  const text = message.filter(Boolean).join('. ');
  useEffect(() => {
    // A browser reads an alert by itself.
    if (Platform.OS !== 'web') announce(text);
  }, [text]);
  return { role: 'alert' };
}

/** A hint, a result or a failure, beside what it is about. */
export function Notice({ icon = Info, title, text, tint, children }: Props): ReactElement {
  const { accent } = useTheme();
  return (
    <Card style={tint && { backgroundColor: tint.fill, borderColor: tint.text }}>
      <View {...useAlert(title, text)} style={styles.notice}>
        <Icon of={icon} color={tint?.text ?? accent} />
        <View style={layout.fill}>
          {title !== undefined && (
            <Text bold color={tint?.text}>
              {title}
            </Text>
          )}
          {text !== undefined && <Text>{text}</Text>}
        </View>
      </View>
      {children}
    </Card>
  );
}

/** The one thing that an empty, finished or failed screen has to say. */
export function Statement({ icon = Info, title, text, tint, children }: Props): ReactElement {
  const { bands } = useTheme();
  return (
    <View style={[styles.statement, layout.centre]}>
      <View style={layout.centre}>
        {children}
        <Badge of={icon} tint={tint ?? bands.subject} size={84} />
      </View>
      <Heading size="title" bold centred>
        {title}
      </Heading>
      {text !== undefined && (
        <Text quiet centred>
          {text}
        </Text>
      )}
    </View>
  );
}
