import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslate } from '../../i18n/interface';
import { useApp } from '../../state/hooks';
import { keepWhatIsSound, resetEverything } from '../../state/recovery';
import { openRoute } from '../../state/routes';
import type { Trouble } from '../../storage/records';
import { Button } from '../../ui/button';
import { layout } from '../../ui/layout';
import { useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { DeadEnd } from '../frame/dead-end';

export function TroubleScreen({ trouble }: { trouble: Trouble | 'pack' }): ReactElement {
  const t = useTranslate();
  const app = useApp();
  if (trouble === 'newer') return <DeadEnd title={t('storage.newer')}>{null}</DeadEnd>;
  if (trouble === 'pack') {
    return (
      <DeadEnd title={t('error.pack')} text={t('error.text')}>
        <Button label={t('action.retry')} onPress={() => void openRoute(app)} />
        <Button kind="plain" label={t('path.change-route')} onPress={() => void openRoute(app, null)} />
      </DeadEnd>
    );
  }
  return (
    <DeadEnd title={t('storage.damaged')} text={t('storage.damaged-text')}>
      <Button label={t('storage.keep')} onPress={() => void keepWhatIsSound(app)} />
      <Button
        kind="plain"
        label={t('storage.reset-keep-route')}
        onPress={() => void resetEverything(app, { keepRoutes: true })}
      />
      <Button
        kind="plain"
        label={t('storage.reset-all')}
        onPress={() => void resetEverything(app, { keepRoutes: false })}
      />
    </DeadEnd>
  );
}

/** No pack could be loaded, so there are no words to say so. The whole screen tries again. */
export function NoLanguage(): ReactElement {
  const app = useApp();
  return (
    <Touchable aria-label="Retry" onPress={() => void openRoute(app)} style={[layout.fill, layout.centre]}>
      <RotateCw size={56} color={useTheme().accent} />
    </Touchable>
  );
}
