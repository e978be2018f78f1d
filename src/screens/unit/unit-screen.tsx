import { useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import type { Unit } from '../../course/route';
import { useTranslate } from '../../i18n/interface';
import { unitState } from '../../learning/unlocking';
import { useApp, useAppState, useRoute, useStartLevel } from '../../state/hooks';
import { type Place, placeAfter, placeIn } from '../../state/unit-play';
import { DeadEnd, NotFound } from '../frame/dead-end';
import { SessionPage } from '../frame/page';
import { PremiumGate } from '../frame/premium-gate';
import { UnitEnding } from './unit-ending';
import { UnitStep } from './unit-step';

function UnitPlay({ unit }: { unit: Unit }): ReactElement {
  const t = useTranslate();
  const app = useApp();
  const [at, setAt] = useState<Place | undefined>(() => placeIn(app, unit));
  if (!at) {
    return (
      <SessionPage done={1}>
        <UnitEnding unit={unit} onReviewAgain={() => setAt(placeIn(app, unit))} />
      </SessionPage>
    );
  }
  const { run, steps } = at;
  return (
    <SessionPage
      done={run.step / steps.length}
      caption={steps[run.step]!.activity === 'review' ? t('unit.review') : undefined}
    >
      <UnitStep key={`${run.seed} ${run.round} ${run.step}`} place={at} onContinue={() => setAt(placeAfter(app, at))} />
    </SessionPage>
  );
}

export function UnitScreen(): ReactElement {
  const t = useTranslate();
  const route = useRoute();
  const startLevel = useStartLevel();
  const unit = route.unit(String(useLocalSearchParams().id));
  const locked = useAppState(({ progress }) => unit && unitState(unit, route, progress, startLevel) === 'locked');
  if (!unit) return <NotFound />;
  return (
    <PremiumGate key={unit.id} unit={unit}>
      {locked ? <DeadEnd icon={Lock} title={unit.title} text={t('unit.locked')} /> : <UnitPlay unit={unit} />}
    </PremiumGate>
  );
}
