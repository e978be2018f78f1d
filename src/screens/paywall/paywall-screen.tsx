import Check from 'lucide-react-native/icons/check';
import Crown from 'lucide-react-native/icons/crown';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useCallback } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../../i18n/interface';
import { hasPremium } from '../../learning/access';
import type { Offer } from '../../services/billing';
import { useApp } from '../../state/hooks';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { layout } from '../../ui/layout';
import { Statement } from '../../ui/notice';
import { Body, Footer, Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { TopBar } from '../../ui/top-bar';
import { goBack } from '../frame/navigation';
import { useLoaded } from '../frame/use-loaded';
import { useStanding } from '../frame/use-standing';
import { LegalLinks } from './legal-links';
import { useStoreCalls } from './use-store-calls';

/** `offer` is undefined while the store is being asked, and null where it has none. */
function Terms({ offer, onRetry }: { offer: Offer | null | undefined; onRetry: () => void }): ReactElement {
  const t = useTranslate();
  return (
    <Card chosen style={layout.tight}>
      <Text size="small" bold quiet>
        {t('paywall.plan')}
      </Text>
      <Text size="title" bold>
        {offer
          ? t('paywall.price', { price: offer.price })
          : t(offer === null ? 'paywall.unavailable' : 'state.loading')}
      </Text>
      {offer?.trialDays !== undefined && (
        <Text>{t('paywall.trial', { count: offer.trialDays, price: offer.price })}</Text>
      )}
      {offer === null && <Button kind="plain" label={t('action.retry')} onPress={onRetry} />}
      <Text size="caption" quiet>
        {t('paywall.renewal')}
      </Text>
    </Card>
  );
}

export function PaywallScreen(): ReactElement {
  const t = useTranslate();
  const theme = useTheme();
  const { billing } = useApp().services;
  const { entitlement, now } = useStanding();
  const { ask, busy, message } = useStoreCalls();
  const { value: offer, retry } = useLoaded(useCallback(async () => (await billing.getOffer()) ?? null, [billing]));
  const active = hasPremium(entitlement, now);

  return (
    <Screen>
      <TopBar>
        <IconButton label={t('action.close')} icon={X} onPress={goBack} />
      </TopBar>
      <Body>
        <Statement
          icon={Crown}
          tint={theme.premium}
          title={t(active ? 'paywall.active' : 'paywall.title')}
          text={active ? undefined : t('path.free-units')}
        />
        {!active && <Terms offer={offer} onRetry={retry} />}
        {(['levels', 'routes', 'offline'] as const).map((gain) => (
          <View key={gain} style={layout.row}>
            <Icon of={Check} color={theme.right.text} />
            <Text style={layout.fill}>{t(`paywall.${gain}`)}</Text>
          </View>
        ))}
        <View style={layout.wrap}>
          <Button kind="text" grow={1} label={t('paywall.manage')} onPress={() => void billing.manage()} />
          <LegalLinks />
        </View>
      </Body>
      <Footer>
        {active ? (
          <Button label={t('action.continue')} onPress={goBack} />
        ) : (
          <>
            {message}
            <View style={layout.buttons}>
              <Button
                kind="plain"
                grow={1}
                label={t('paywall.restore')}
                disabled={busy}
                onPress={() => ask('restore')}
              />
              <Button grow={8} label={t('paywall.buy')} disabled={busy || !offer} onPress={() => ask('purchase')} />
            </View>
          </>
        )}
      </Footer>
    </Screen>
  );
}
