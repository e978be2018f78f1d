import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useInterfaceLanguage, useTranslate } from '../../i18n/interface';
import { useApp, useAppState } from '../../state/hooks';
import { retrySaving } from '../../state/recovery';
import { Button } from '../../ui/button';
import { Direction } from '../../ui/direction';
import { Notice } from '../../ui/notice';
import { Footer } from '../../ui/screen';
import { useTheme } from '../../ui/theme';

/** Under every screen, for as long as progress is not being kept. */
export function StorageWarning(): ReactElement | null {
  const t = useTranslate();
  const app = useApp();
  const { wrong } = useTheme();
  const language = useInterfaceLanguage();
  const saveFailed = useAppState((state) => state.saveFailed);
  const [blocked, setBlocked] = useState(() => !app.services.storage.persistent());
  if (!saveFailed && !blocked) return null;
  return (
    <Direction language={language}>
      <Footer>
        <Notice icon={TriangleAlert} tint={wrong} text={t(saveFailed ? 'storage.save-failed' : 'storage.blocked')}>
          <Button
            kind="plain"
            label={t(saveFailed ? 'action.retry' : 'action.close')}
            onPress={() => (saveFailed ? retrySaving(app) : setBlocked(false))}
          />
        </Notice>
      </Footer>
    </Direction>
  );
}
