import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useState } from 'react';
import { useTranslate } from '../../i18n/interface';
import { clearObjections } from '../../state/answers';
import { useApp, useAppState, useRoute } from '../../state/hooks';
import { exportObjections } from '../../state/transfer';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { layout } from '../../ui/layout';
import { ActionRow } from '../../ui/rows';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

export function ObjectionSettings(): ReactElement {
  const t = useTranslate();
  const app = useApp();
  const route = useRoute();
  const objections = useAppState(({ journal }) => journal.objections);
  const [open, setOpen] = useState(false);
  const empty = objections.length === 0;
  return (
    <>
      <ActionRow
        icon={Flag}
        label={t('objections.title')}
        value={String(objections.length)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('objections.title')} onClose={() => setOpen(false)}>
          <Text quiet>{t('objections.note')}</Text>
          {objections.map(({ sentenceId, answer }, at) => (
            <Card key={at} style={layout.tight}>
              {route.hasSentence(sentenceId) && (
                <Text size="small" quiet>
                  {route.sentence(sentenceId).prompt}
                </Text>
              )}
              <Text bold language={route.target.language}>
                {answer}
              </Text>
            </Card>
          ))}
          <Button label={t('objections.export')} disabled={empty} onPress={() => void exportObjections(app)} />
          <Button kind="text" label={t('objections.clear')} disabled={empty} onPress={() => clearObjections(app)} />
        </Sheet>
      )}
    </>
  );
}
