import Repeat from 'lucide-react-native/icons/repeat';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Shape } from '../../activities/shape';
import type { Unit } from '../../course/route';
import { formatPercent } from '../../i18n/formats';
import { useInterfaceLanguage, useTranslate } from '../../i18n/interface';
import { PASS_MARK } from '../../learning/unit-run';
import { isCompleted } from '../../learning/unlocking';
import { useApp, useAppState, useRoute } from '../../state/hooks';
import { askForRating } from '../../state/settings';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { SectionTitle } from '../../ui/heading';
import { layout } from '../../ui/layout';
import { Statement } from '../../ui/notice';
import { Body, Footer } from '../../ui/screen';
import { Text } from '../../ui/text';
import { goHome } from '../frame/navigation';
import { Celebration } from './celebration';

interface Props {
  unit: Unit;
  onReviewAgain: () => void;
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, alignItems: 'center', gap: 0, paddingHorizontal: 8 } });

export function UnitEnding({ unit, onReviewAgain }: Props): ReactElement {
  const t = useTranslate();
  const app = useApp();
  const { units } = useRoute();
  const language = useInterfaceLanguage();
  const levelDone = useAppState(({ progress }) =>
    units.every((each) => each.level !== unit.level || isCompleted(each, progress)),
  );
  const accuracy = useAppState(({ progress }) => progress[unit.id]?.lastAccuracy ?? 0);
  const passed = accuracy >= PASS_MARK;
  useEffect(() => {
    if (passed) askForRating(app);
  }, [app, passed]);

  const figures = [
    [t('unit.accuracy'), formatPercent(accuracy, language)],
    [t('unit.sentences'), unit.patterns.flatMap(({ sentenceIds }) => sentenceIds).length],
    [t('unit.words'), unit.wordIds.length],
  ];
  return (
    <>
      <Body>
        {passed ? (
          <Celebration
            title={levelDone ? t('unit.level-complete', { level: unit.level }) : t('unit.complete')}
            text={unit.title}
          />
        ) : (
          <Statement
            icon={Repeat}
            title={t('unit.almost')}
            text={t('unit.almost-why', { needed: formatPercent(PASS_MARK, language) })}
          />
        )}
        <View style={layout.buttons}>
          {figures.map(([label, figure]) => (
            <Card key={label} style={styles.figure}>
              <Text size="title" bold>
                {figure}
              </Text>
              <Text size="small" quiet>
                {label}
              </Text>
            </Card>
          ))}
        </View>
        <SectionTitle>{t('unit.learned')}</SectionTitle>
        {unit.patterns.map(({ id, name, shapes }) => (
          <Card key={id}>
            <Text bold>{name}</Text>
            <Shape parts={shapes[0]!} />
          </Card>
        ))}
      </Body>
      <Footer>
        <Button label={t(passed ? 'action.continue' : 'unit.review-again')} onPress={passed ? goHome : onReviewAgain} />
      </Footer>
    </>
  );
}
