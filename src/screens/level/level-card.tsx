import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Level } from '../../course/levels';
import { useTranslate } from '../../i18n/interface';
import { canOpen } from '../../learning/access';
import { useRoute } from '../../state/hooks';
import { CardButton, Chip } from '../../ui/card';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { useStanding } from '../frame/use-standing';
import { useStartAt } from './proposed-route';

const styles = StyleSheet.create({ code: { minWidth: 48, minHeight: 48, borderRadius: 14, padding: 4 } });

export function LevelCard({ level }: { level: Level }): ReactElement {
  const t = useTranslate();
  const theme = useTheme();
  const startAt = useStartAt();
  const { entitlement, now } = useStanding();
  const needsPremium = !useRoute().units.some((unit) => unit.level === level && canOpen(unit, entitlement, now));
  return (
    <CardButton onPress={() => startAt(level)} style={layout.row}>
      <View style={[styles.code, layout.centre, { backgroundColor: theme.text }]}>
        <Text size="large" bold color={theme.card}>
          {level}
        </Text>
      </View>
      <View style={layout.fill}>
        <View style={layout.wrap}>
          <Text bold>{t(`level.${level}.name`)}</Text>
          {needsPremium && <Chip label={t('status.premium')} tint={theme.premium} />}
        </View>
        <Text size="small" quiet>
          {t(`level.${level}.can`)}
        </Text>
      </View>
    </CardButton>
  );
}
