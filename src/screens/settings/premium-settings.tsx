import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslate } from '../../i18n/interface';
import { hasPremium } from '../../learning/access';
import { SectionTitle } from '../../ui/heading';
import { ActionRow, RowGroup } from '../../ui/rows';
import { useStanding } from '../frame/use-standing';
import { useStoreCalls } from '../paywall/use-store-calls';

export function PremiumSettings(): ReactElement {
  const t = useTranslate();
  const { entitlement, now } = useStanding();
  const { ask, message } = useStoreCalls();
  return (
    <>
      <SectionTitle>{t('status.premium')}</SectionTitle>
      {message}
      <RowGroup>
        <ActionRow
          icon={Crown}
          label={t(hasPremium(entitlement, now) ? 'paywall.active' : 'paywall.title')}
          onPress={() => router.push('/paywall')}
        />
        <ActionRow icon={RotateCw} label={t('paywall.restore')} onPress={() => ask('restore')} />
      </RowGroup>
    </>
  );
}
