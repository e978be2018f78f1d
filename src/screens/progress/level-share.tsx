import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Level } from '../../course/levels';
import { useTranslate } from '../../i18n/interface';
import { patternsAt } from '../../learning/power';
import type { Progress } from '../../learning/progress';
import { useRoute } from '../../state/hooks';
import { layout } from '../../ui/layout';
import { Bar } from '../../ui/meters';
import { Text } from '../../ui/text';

const styles = StyleSheet.create({ captions: { justifyContent: 'space-between', rowGap: 0 } });

/** Power moves slowly, so each level shows its own patterns: those mastered, and those on their way. */
export function LevelShare({ level, progress }: { level: Level; progress: Progress }): ReactElement {
  const t = useTranslate();
  const patterns = useRoute().patterns.filter((pattern) => pattern.level === level);
  const total = patterns.length;
  const done = patternsAt('mastered', patterns, progress).length;
  const growing = patternsAt('growing', patterns, progress).length;
  const label = t('path.level-share', { level, done, total });
  return (
    <View style={layout.tight}>
      <Bar label={label} value={done / (total || 1)} coming={growing / (total || 1)} />
      <View style={[layout.wrap, styles.captions]}>
        <Text size="caption" quiet>
          {label}
        </Text>
        {growing > 0 && (
          <Text size="caption" quiet>
            {t('path.growing', { number: growing })}
          </Text>
        )}
      </View>
    </View>
  );
}
