import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../i18n/interface';
import { recentDays, streakOf } from '../../learning/streak';
import { Card } from '../../ui/card';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';

const DAYS_SHOWN = 30;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  cell: { width: '10%', aspectRatio: 1, padding: 2 },
  day: { flex: 1, borderRadius: 8, borderWidth: 2 },
});

export function StreakGrid({ days, today }: { days: string[]; today: string }): ReactElement {
  const t = useTranslate();
  const theme = useTheme();
  const recent = recentDays(today, DAYS_SHOWN);
  const studied = recent.filter((day) => days.includes(day));
  const summary = t('progress.studied', { number: studied.length });
  return (
    <Card>
      <Text size="large" bold>
        {t('progress.streak', { count: streakOf(days, today) })}
      </Text>
      <View accessible role="img" aria-label={summary} style={styles.grid}>
        {recent.map((day) => {
          const { fill, text } = studied.includes(day) ? theme.main : theme.bands.other;
          return (
            <View key={day} style={styles.cell}>
              <View
                style={[
                  styles.day,
                  layout.centre,
                  { backgroundColor: fill, borderColor: day === today ? theme.text : fill },
                ]}
              >
                <Text size="caption" allowFontScaling={false} color={text}>
                  {Number(day.slice(-2))}
                </Text>
              </View>
            </View>
          );
        })}
      </View>
      <Text size="small" quiet>
        {summary}
      </Text>
    </Card>
  );
}
