import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ShapePart } from '../course/pack';
import { bandOf, roleOf } from '../course/roles';
import { useTranslate } from '../i18n/interface';
import { useRoute } from '../state/hooks';
import { Chip } from '../ui/card';
import { Direction } from '../ui/direction';
import { layout } from '../ui/layout';
import { Text } from '../ui/text';
import { useTheme } from '../ui/theme';

/** A pattern's order, as role chips between the language's own words. */
export function Shape({ parts }: { parts: ShapePart[] }): ReactElement {
  const t = useTranslate();
  const { bands } = useTheme();
  const { language } = useRoute().target;
  return (
    <Direction language={language} style={layout.wrap}>
      {parts.map(({ label, text }, at) => (
        <View key={at} style={[layout.wrap, layout.within]}>
          {label !== undefined && <Chip label={t(`role.${roleOf(label)}`)} tint={bands[bandOf(roleOf(label))]} />}
          {text !== undefined && (
            <Text bold language={language}>
              {label === undefined ? text : `+ ${text}`}
            </Text>
          )}
        </View>
      ))}
    </Direction>
  );
}
