import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LEVELS } from '../../course/levels';
import { useTranslate } from '../../i18n/interface';
import { masteryOf, patternsAt } from '../../learning/power';
import { isCompleted } from '../../learning/unlocking';
import { useApp, useRoute } from '../../state/hooks';
import { AfterFirstFrame } from '../../ui/after-first-frame';
import { Card } from '../../ui/card';
import { SectionTitle } from '../../ui/heading';
import { layout } from '../../ui/layout';
import { Pips } from '../../ui/meters';
import { Body } from '../../ui/screen';
import { Text } from '../../ui/text';
import { Page } from '../frame/page';
import { useStanding } from '../frame/use-standing';
import { PowerRing } from './power-ring';
import { StreakGrid } from './streak-grid';

const styles = StyleSheet.create({ level: { minWidth: 26 }, count: { minWidth: 44, alignItems: 'flex-end' } });

/** A row of pips for each level. A fill of 1 is done, and anything between is on its way. */
function LevelRows({ items }: { items: { level: string; fill: number }[] }): ReactElement[] {
  const t = useTranslate();
  return LEVELS.map((level) => {
    const fills = items.filter((item) => item.level === level).map(({ fill }) => fill);
    const done = fills.filter((fill) => fill === 1).length;
    return (
      <View key={level} style={layout.row}>
        <Text bold style={styles.level}>
          {level}
        </Text>
        <Pips label={t('progress.of', { done, total: fills.length })} fills={fills} height={16} />
        <View style={styles.count}>
          <Text aria-hidden size="small" quiet>{`${done}/${fills.length}`}</Text>
        </View>
      </View>
    );
  });
}

export function ProgressScreen(): ReactElement {
  const t = useTranslate();
  const { clock } = useApp().services;
  const { units, patterns } = useRoute();
  const { progress, journal } = useStanding();
  const fillOf = { new: 0, growing: 0.5, mastered: 1 };
  return (
    <Page title={t('progress.title')}>
      <Body>
        <SectionTitle>{t('path.power')}</SectionTitle>
        <Card style={layout.row}>
          <PowerRing progress={progress} size={88} />
          <Text size="small" quiet style={layout.fill}>
            {t('progress.power-how')}
          </Text>
        </Card>
        <SectionTitle>{t('progress.days')}</SectionTitle>
        <StreakGrid days={journal.days} today={clock.day()} />
        <SectionTitle>{t('progress.units')}</SectionTitle>
        <Card testID="units-completed">
          <LevelRows items={units.map((unit) => ({ level: unit.level, fill: Number(isCompleted(unit, progress)) }))} />
        </Card>
        <AfterFirstFrame>
          <SectionTitle>{t('progress.mastered')}</SectionTitle>
          <Card>
            <Text size="large" bold>
              {t('progress.of', { done: patternsAt('mastered', patterns, progress).length, total: patterns.length })}
            </Text>
            <LevelRows
              items={patterns.map((pattern) => ({
                level: pattern.level,
                fill: fillOf[masteryOf(pattern, progress).stage],
              }))}
            />
            <Text size="small" quiet>
              {t('path.growing', { number: patternsAt('growing', patterns, progress).length })}
            </Text>
          </Card>
        </AfterFirstFrame>
      </Body>
    </Page>
  );
}
