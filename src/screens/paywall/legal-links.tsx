import type { ReactElement } from 'react';
import { useTranslate } from '../../i18n/interface';
import { useApp } from '../../state/hooks';
import { Button } from '../../ui/button';

export function LegalLinks(): ReactElement[] {
  const t = useTranslate();
  const { links } = useApp().services;
  return (['privacy', 'terms'] as const).flatMap((name) => {
    const url = links[name];
    return url ? (
      <Button key={name} kind="text" grow={1} label={t(`paywall.${name}`)} onPress={() => links.open(url)} />
    ) : (
      []
    );
  });
}
