import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Crown from 'lucide-react-native/icons/crown';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { match } from 'ts-pattern';
import { Shape } from '../../activities/shape';
import type { Unit } from '../../course/route';
import { useTranslate } from '../../i18n/interface';
import { canOpen } from '../../learning/access';
import { ACTIVITIES, stepsOf } from '../../learning/unit-run';
import { unitState } from '../../learning/unlocking';
import { useRoute, useStartLevel } from '../../state/hooks';
import { CardButton, Chip } from '../../ui/card';
import { Badge } from '../../ui/icon';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import type { Standing } from '../frame/use-standing';

interface Props {
  unit: Unit;
  standing: Standing;
  /** The unit to go on with. */
  isNext: boolean;
}

const styles = StyleSheet.create({ call: { minHeight: 50, borderRadius: 15, padding: 10 } });

export function UnitCard({ unit, standing: { progress, entitlement, now }, isNext }: Props): ReactElement {
  const t = useTranslate();
  const route = useRoute();
  const theme = useTheme();
  const state = unitState(unit, route, progress, useStartLevel());
  const needsPremium = !canOpen(unit, entitlement, now);
  const plain = theme.bands.other;
  const { icon, tint, status } = match(state)
    .with('completed', () => ({ icon: Check, tint: theme.right, status: t('status.completed') }))
    .with('inProgress', () => ({ icon: CircleDashed, tint: theme.main, status: t('status.in-progress') }))
    .with('available', () => ({ icon: Play, tint: isNext ? theme.main : plain, status: t('status.available') }))
    .with('skipped', () => ({ icon: SkipForward, tint: plain, status: t('status.skipped') }))
    .with('locked', () => ({ icon: Lock, tint: plain, status: t('status.locked') }))
    .exhaustive();
  const untouched = state === 'locked' || state === 'available';
  const showsCrown = needsPremium && untouched;

  const run = progress[unit.id]?.run;
  const step = run && ACTIVITIES.indexOf(stepsOf(route, unit, run)[run.step]?.activity ?? 'review') + 1;
  const call = step ? t('path.resume', { step, total: ACTIVITIES.length }) : t('action.start');
  const calls = !needsPremium && (isNext || state === 'inProgress');
  const title = `${unit.order} · ${unit.title}`;

  return (
    <CardButton
      testID={`unit-${unit.id}`}
      aria-label={[title, !showsCrown && status, needsPremium && t('status.premium'), calls && call]
        .filter(Boolean)
        .join(', ')}
      chosen={calls}
      onPress={() => router.push(needsPremium ? '/paywall' : `/unit/${unit.id}`)}
    >
      <View style={layout.row}>
        <Badge of={showsCrown ? Crown : icon} tint={showsCrown ? theme.premium : tint} />
        <View style={layout.fill}>
          <View style={layout.wrap}>
            <Text bold>{title}</Text>
            {state === 'skipped' && <Chip label={status} tint={plain} />}
            {needsPremium && <Chip label={t('status.premium')} tint={theme.premium} />}
          </View>
          <Text size="small" quiet>
            {unit.patterns.map(({ name }) => name).join(' · ')}
          </Text>
        </View>
      </View>
      {calls && (
        <>
          <Shape parts={unit.patterns[0]!.shapes[0]!} />
          <View style={[styles.call, layout.centre, { backgroundColor: theme.main.fill }]}>
            <Text bold centred color={theme.main.text}>
              {call}
            </Text>
          </View>
        </>
      )}
    </CardButton>
  );
}
