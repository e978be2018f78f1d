import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Pattern } from '../../course/route';
import { useTranslate } from '../../i18n/interface';
import { canOpen } from '../../learning/access';
import { masteryOf } from '../../learning/power';
import type { Progress } from '../../learning/progress';
import { useRoute } from '../../state/hooks';
import { CardButton, Chip } from '../../ui/card';
import { layout } from '../../ui/layout';
import { Bar } from '../../ui/meters';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import type { Standing } from '../frame/use-standing';

export function MasteryLine({ pattern, progress }: { pattern: Pattern; progress: Progress }): ReactElement {
  const t = useTranslate();
  const { stage, nearness } = masteryOf(pattern, progress);
  const label = t(`patterns.${stage}`);
  return (
    <View style={layout.row}>
      <Text size="small" quiet>{`${pattern.level} · ${label}`}</Text>
      <View style={layout.fill}>
        <Bar label={label} value={nearness} />
      </View>
    </View>
  );
}

export function PatternRow({
  pattern,
  standing,
  onPress,
}: {
  pattern: Pattern;
  standing: Standing;
  onPress: () => void;
}): ReactElement {
  const t = useTranslate();
  const { premium } = useTheme();
  const unit = useRoute().unit(pattern.unitId)!;
  return (
    <CardButton testID="pattern" onPress={onPress}>
      <View style={layout.row}>
        <Text bold style={layout.fill}>
          {pattern.name}
        </Text>
        {!canOpen(unit, standing.entitlement, standing.now) && <Chip label={t('status.premium')} tint={premium} />}
      </View>
      <MasteryLine pattern={pattern} progress={standing.progress} />
    </CardButton>
  );
}
