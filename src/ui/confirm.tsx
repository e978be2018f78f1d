import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../i18n/interface';
import { Button } from './button';
import { layout } from './layout';
import { Sheet } from './sheet';

interface Props {
  question: string;
  action: string;
  onConfirm: () => void;
  onClose: () => void;
  children: ReactNode;
}

export function Confirm({ question, action, onConfirm, onClose, children }: Props): ReactElement {
  const t = useTranslate();
  return (
    <Sheet title={question} onClose={onClose}>
      {children}
      <View style={layout.buttons}>
        <Button kind="plain" grow={1} label={t('action.cancel')} onPress={onClose} />
        <Button
          grow={1}
          label={action}
          onPress={() => {
            onClose();
            onConfirm();
          }}
        />
      </View>
    </Sheet>
  );
}
