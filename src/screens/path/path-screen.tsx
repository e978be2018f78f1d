import { router } from 'expo-router';
import Blocks from 'lucide-react-native/icons/blocks';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Gift from 'lucide-react-native/icons/gift';
import Repeat from 'lucide-react-native/icons/repeat';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { type Level, LEVELS } from '../../course/levels';
import { useTranslate } from '../../i18n/interface';
import { hasPremium } from '../../learning/access';
import { isCompleted, nextUnit } from '../../learning/unlocking';
import { useRoute, useStartLevel } from '../../state/hooks';
import { AfterFirstFrame } from '../../ui/after-first-frame';
import { IconButton } from '../../ui/button';
import { Heading } from '../../ui/heading';
import { ActionRow, RowGroup } from '../../ui/rows';
import { Body, Screen } from '../../ui/screen';
import { Tabs } from '../../ui/tabs';
import { TopBar } from '../../ui/top-bar';
import { useRouteName } from '../frame/route-name';
import { useStanding } from '../frame/use-standing';
import { LevelShare } from '../progress/level-share';
import { Overview } from './overview';
import { UnitCard } from './unit-card';

const LINKS = [
  ['review', Repeat],
  ['words', BookOpen],
  ['progress', ChartColumn],
  ['settings', Settings],
] as const;

const CARDS_IN_VIEW = 4;

const styles = StyleSheet.create({ route: { flex: 1, paddingStart: 12 } });

export function PathScreen(): ReactElement {
  const t = useTranslate();
  const route = useRoute();
  const nameOf = useRouteName();
  const startLevel = useStartLevel();
  const standing = useStanding();
  const { progress, entitlement, now } = standing;
  const next = nextUnit(route, progress, startLevel);
  const [tab, setTab] = useState<Level>();
  const level = tab ?? next?.level ?? startLevel;
  const offersFreeUnits =
    level !== 'A1' &&
    !hasPremium(entitlement, now) &&
    route.units.some((unit) => unit.freeTier && !isCompleted(unit, progress));
  const cards = route.units
    .filter((unit) => unit.level === level)
    .map((unit) => <UnitCard key={unit.id} unit={unit} standing={standing} isNext={unit === next} />);

  return (
    <Screen>
      <TopBar>
        <Heading bold style={styles.route}>
          {nameOf(route.id)}
        </Heading>
        {LINKS.map(([name, icon]) => (
          <IconButton key={name} label={t(`${name}.title`)} icon={icon} onPress={() => router.push(`/${name}`)} />
        ))}
      </TopBar>
      <Body>
        <Overview standing={standing} />
        <Tabs options={LEVELS} chosen={level} onChoose={setTab} />
        <LevelShare level={level} progress={progress} />
        {offersFreeUnits && (
          <RowGroup>
            <ActionRow
              icon={Gift}
              label={t('path.free-units')}
              value={t('path.show-free')}
              onPress={() => setTab('A1')}
            />
          </RowGroup>
        )}
        {cards.slice(0, CARDS_IN_VIEW)}
        <AfterFirstFrame>
          {cards.slice(CARDS_IN_VIEW)}
          <RowGroup>
            <ActionRow icon={Blocks} label={t('patterns.title')} onPress={() => router.push('/patterns')} />
          </RowGroup>
        </AfterFirstFrame>
      </Body>
    </Screen>
  );
}
