import Download from 'lucide-react-native/icons/download';
import Layers from 'lucide-react-native/icons/layers';
import Upload from 'lucide-react-native/icons/upload';
import { type ReactElement, useState } from 'react';
import { formatDate } from '../../i18n/formats';
import { useInterfaceLanguage, useTranslate } from '../../i18n/interface';
import { wordItems } from '../../learning/progress';
import { useApp } from '../../state/hooks';
import { exportBackup, exportForAnki, importBackup, pickBackup } from '../../state/transfer';
import type { Backup } from '../../storage/backup';
import { Card } from '../../ui/card';
import { Confirm } from '../../ui/confirm';
import { layout } from '../../ui/layout';
import { ActionRow } from '../../ui/rows';
import { Text } from '../../ui/text';
import { useRouteName } from '../frame/route-name';

function Preview({ backup }: { backup: Backup }): ReactElement {
  const t = useTranslate();
  const nameOf = useRouteName();
  const language = useInterfaceLanguage();
  return (
    <>
      <Text quiet>{t('backup.made', { date: formatDate(backup.savedAt, 'full', language) })}</Text>
      {backup.learner.routes.map(({ id }) => {
        const progress = backup.routes[id]?.progress ?? {};
        const records = Object.values(progress);
        const units = records.filter(({ completedAt }) => completedAt !== null).length;
        const items = wordItems(progress).size + records.flatMap(({ sentences }) => Object.keys(sentences)).length;
        return (
          <Card key={id} style={layout.tight}>
            <Text bold>{nameOf(id)}</Text>
            <Text size="small" quiet>
              {t('backup.summary', { units, items })}
            </Text>
          </Card>
        );
      })}
      <Text>{t('backup.warning')}</Text>
    </>
  );
}

export function BackupSettings(): ReactElement {
  const t = useTranslate();
  const app = useApp();
  const [picked, setPicked] = useState<Backup>();
  return (
    <>
      <ActionRow icon={Upload} label={t('backup.export')} onPress={() => void exportBackup(app)} />
      <ActionRow icon={Download} label={t('backup.import')} onPress={() => void pickBackup(app).then(setPicked)} />
      <ActionRow icon={Layers} label={t('backup.anki')} onPress={() => void exportForAnki(app)} />
      {picked && (
        <Confirm
          question={t('backup.ask')}
          action={t('backup.confirm')}
          onConfirm={() => void importBackup(app, picked)}
          onClose={() => setPicked(undefined)}
        >
          <Preview backup={picked} />
        </Confirm>
      )}
    </>
  );
}
