import type { LucideIcon } from 'lucide-react-native';
import Compass from 'lucide-react-native/icons/compass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslate } from '../../i18n/interface';
import { Button } from '../../ui/button';
import { Statement } from '../../ui/notice';
import { Body, Footer, Screen } from '../../ui/screen';
import { goHome } from './navigation';

interface Props {
  icon?: LucideIcon;
  title: string;
  text?: string;
  /** The ways on. By default there is one, back to Path. */
  children?: ReactNode;
}

export function DeadEnd({ icon = TriangleAlert, title, text, children }: Props): ReactElement {
  const t = useTranslate();
  return (
    <Screen>
      <Body>
        <Statement icon={icon} title={title} text={text} />
      </Body>
      <Footer>{children === undefined ? <Button label={t('action.home')} onPress={goHome} /> : children}</Footer>
    </Screen>
  );
}

export function NotFound(): ReactElement {
  return <DeadEnd icon={Compass} title={useTranslate()('error.not-found')} />;
}
