import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Flag from 'lucide-react-native/icons/flag';
import ScanText from 'lucide-react-native/icons/scan-text';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Order } from '../course/pack';
import type { Sentence } from '../course/route';
import { writeOut } from '../course/writing';
import { useTranslate } from '../i18n/interface';
import { useApp, useRoute } from '../state/hooks';
import { Button } from '../ui/button';
import { useFocusOnMount } from '../ui/focus';
import { Icon } from '../ui/icon';
import { layout } from '../ui/layout';
import { useAlert } from '../ui/notice';
import { Footer } from '../ui/screen';
import { Text } from '../ui/text';
import { TARGET, useTheme } from '../ui/theme';
import { ListenButton } from './sentence/listen-button';
import { XRay } from './x-ray/x-ray';

interface Props {
  kind: 'right' | 'wrong' | 'ungraded';
  /** In place of "Correct!" or "Not quite". */
  title?: string;
  /** What Listen and the X-ray are about. */
  sentence?: Sentence;
  order?: Order;
  onContinue: () => void;
  children?: ReactNode;
}

const ICONS = { right: CircleCheck, wrong: CircleX, ungraded: Flag };

const styles = StyleSheet.create({ head: { minHeight: TARGET } });

/** The footer of an exercise that has been answered. */
export function Verdict({ kind, title, sentence, order, onContinue, children }: Props): ReactElement {
  const t = useTranslate();
  const theme = useTheme();
  const { haptics } = useApp().services;
  const { language } = useRoute().target;
  const [xRayOpen, setXRayOpen] = useState(false);
  const tint = kind === 'ungraded' ? theme.bands.other : theme[kind];
  const heading = title ?? t(kind === 'right' ? 'build.right' : 'build.wrong');
  useEffect(() => {
    if (kind !== 'ungraded') haptics[kind]();
  }, [haptics, kind]);

  return (
    <Footer tint={tint}>
      <View style={[layout.row, styles.head]}>
        <Icon of={ICONS[kind]} size={28} color={tint.text} />
        <Text {...useAlert(heading)} size="title" bold color={tint.text} style={layout.fill}>
          {heading}
        </Text>
        {sentence && (
          <ListenButton
            text={writeOut(sentence.target.tiles, order ?? sentence.target.say, language)}
            color={tint.text}
          />
        )}
      </View>
      {children}
      <View style={layout.buttons}>
        {sentence && (
          <Button kind="plain" grow={1} icon={ScanText} label={t('xray.button')} onPress={() => setXRayOpen(true)} />
        )}
        <Button ref={useFocusOnMount<View>()} grow={4} label={t('action.continue')} onPress={onContinue} />
      </View>
      {sentence && xRayOpen && <XRay sentence={sentence} order={order} onClose={() => setXRayOpen(false)} />}
    </Footer>
  );
}
