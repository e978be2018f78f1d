import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslate } from '../../i18n/interface';
import { useApp, useAppState, useRoute } from '../../state/hooks';
import { resetRoute } from '../../state/recovery';
import { dismissTransfer } from '../../state/transfer';
import { Confirm } from '../../ui/confirm';
import { SectionTitle } from '../../ui/heading';
import { Notice } from '../../ui/notice';
import { ActionRow, RowGroup } from '../../ui/rows';
import { Body } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { Page } from '../frame/page';
import { useRouteName } from '../frame/route-name';
import { BackupSettings } from './backup-settings';
import { LearningSettings } from './learning-settings';
import { ObjectionSettings } from './objection-settings';
import { PremiumSettings } from './premium-settings';
import { RouteSettings } from './route-settings';

function ResetRow(): ReactElement {
  const t = useTranslate();
  const app = useApp();
  const { id } = useRoute();
  const nameOf = useRouteName();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ActionRow icon={Trash} label={t('settings.reset')} onPress={() => setAsking(true)} />
      {asking && (
        <Confirm
          question={t('settings.reset-ask')}
          action={t('settings.reset')}
          onConfirm={() => void resetRoute(app, id)}
          onClose={() => setAsking(false)}
        >
          <Text bold>{nameOf(id)}</Text>
          <Text>{t('settings.reset-note')}</Text>
        </Confirm>
      )}
    </>
  );
}

export function SettingsScreen(): ReactElement {
  const t = useTranslate();
  const app = useApp();
  const transfer = useAppState((state) => state.transfer);
  return (
    <Page title={t('settings.title')}>
      <Body>
        <RouteSettings />
        <LearningSettings />
        <PremiumSettings />
        <SectionTitle>{t('settings.data')}</SectionTitle>
        <RowGroup>
          <BackupSettings />
          <ObjectionSettings />
          <ResetRow />
        </RowGroup>
        <RowGroup>
          <ActionRow icon={Info} label={t('about.title')} onPress={() => router.push('/about')} />
        </RowGroup>
      </Body>
      {transfer && (
        <Sheet title={t('settings.data')} onClose={() => dismissTransfer(app)}>
          <Notice text={t(`backup.${transfer}`)} />
        </Sheet>
      )}
    </Page>
  );
}
