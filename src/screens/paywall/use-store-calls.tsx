import Crown from 'lucide-react-native/icons/crown';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { match } from 'ts-pattern';
import { useTranslate } from '../../i18n/interface';
import type { PurchaseOutcome, RestoreOutcome } from '../../services/billing';
import { useApp } from '../../state/hooks';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { useTheme } from '../../ui/theme';

type Call = 'purchase' | 'restore';

interface StoreCalls {
  ask: (call: Call) => void;
  busy: boolean;
  /** How the last call ended, where there is something to say. */
  message: ReactElement | null;
}

export function useStoreCalls(): StoreCalls {
  const t = useTranslate();
  const theme = useTheme();
  const { billing } = useApp().services;
  const [last, setLast] = useState<{ call: Call; outcome?: PurchaseOutcome | RestoreOutcome }>();
  const busy = last !== undefined && last.outcome === undefined;

  function ask(call: Call): void {
    if (busy) return;
    setLast({ call });
    void billing[call]().then((outcome) => setLast({ call, outcome }));
  }

  const message = match(last?.outcome)
    .with(undefined, 'cancelled', () => null)
    .with('purchased', 'restored', () => <Notice icon={Crown} tint={theme.right} text={t('paywall.active')} />)
    .with('nothing', () => <Notice text={t('paywall.nothing')} />)
    .with('pending', () => <Notice icon={Hourglass} text={t('paywall.pending')} />)
    .with('failed', 'unavailable', () => (
      <Notice icon={TriangleAlert} tint={theme.wrong} text={t('paywall.failed')}>
        <Button kind="plain" label={t('action.retry')} onPress={() => ask(last!.call)} />
      </Notice>
    ))
    .exhaustive();
  return { ask, busy, message };
}
