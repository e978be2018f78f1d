import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../i18n/interface';
import { Button } from '../ui/button';
import { Heading } from '../ui/heading';
import { layout } from '../ui/layout';
import { Body, Footer } from '../ui/screen';
import { Text } from '../ui/text';

interface Props {
  kind: string;
  title: string;
  onContinue: () => void;
  children: ReactNode;
}

/** A step that is read, not answered. */
export function Lesson({ kind, title, onContinue, children }: Props): ReactElement {
  const t = useTranslate();
  return (
    <>
      <Body>
        <View style={layout.tight}>
          <Heading size="small" bold quiet>
            {kind}
          </Heading>
          <Text size="sentence" bold>
            {title}
          </Text>
        </View>
        {children}
      </Body>
      <Footer>
        <Button label={t('action.continue')} onPress={onContinue} />
      </Footer>
    </>
  );
}
