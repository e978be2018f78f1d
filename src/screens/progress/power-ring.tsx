import type { ReactElement } from 'react';
import { useTranslate } from '../../i18n/interface';
import { sentenceBuildingPower, weightAt } from '../../learning/power';
import type { Progress } from '../../learning/progress';
import { useRoute } from '../../state/hooks';
import { Ring } from '../../ui/meters';
import { Text } from '../../ui/text';

export function PowerRing({ progress, size }: { progress: Progress; size: number }): ReactElement {
  const t = useTranslate();
  const { patterns } = useRoute();
  const power = sentenceBuildingPower(patterns, progress);
  return (
    <Ring label={t('path.power')} size={size} value={power / 100} coming={weightAt('growing', patterns, progress)}>
      <Text testID="power" bold allowFontScaling={false} style={{ fontSize: size / 3 }}>
        {power}
      </Text>
    </Ring>
  );
}
