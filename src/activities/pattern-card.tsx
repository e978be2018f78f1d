import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ScanText from 'lucide-react-native/icons/scan-text';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Pattern } from '../course/route';
import { wordNote } from '../course/wording';
import { useTranslate } from '../i18n/interface';
import { useRoute } from '../state/hooks';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Direction } from '../ui/direction';
import { SectionTitle } from '../ui/heading';
import { Icon } from '../ui/icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/text';
import { useTheme } from '../ui/theme';
import { ListenButton } from './sentence/listen-button';
import { RoleBands } from './sentence/role-bands';
import { Shape } from './shape';
import { XRay } from './x-ray/x-ray';

const styles = StyleSheet.create({
  shape: { borderBottomWidth: 1, paddingBottom: 10 },
  rule: { alignItems: 'flex-start' },
});

/** How the target language builds a pattern, worked through its first sentence. */
export function PatternCard({ pattern }: { pattern: Pattern }): ReactElement {
  const t = useTranslate();
  const route = useRoute();
  const { accent, line } = useTheme();
  const [xRayOpen, setXRayOpen] = useState(false);
  const { language } = route.target;
  const example = route.sentence(pattern.sentenceIds[0]!);
  return (
    <>
      <SectionTitle>{t('pattern.shape')}</SectionTitle>
      <Card>
        {pattern.shapes.map((parts, at) => (
          <View key={at} style={[styles.shape, { borderColor: line }]}>
            <Shape parts={parts} />
          </View>
        ))}
        {pattern.notes.map((note, at) => (
          <View key={at} style={[layout.row, styles.rule]}>
            <Icon of={Lightbulb} color={accent} />
            <Text style={layout.fill}>{wordNote(route, note)}</Text>
          </View>
        ))}
        {pattern.forms.length > 0 && (
          <Direction language={language} style={layout.tight}>
            {pattern.forms.map((form) => (
              <Text key={form} bold color={accent} language={language}>
                {/* An arrow is not mirrored with the text around it. */}
                {language.rtl ? form.replaceAll('→', '←') : form}
              </Text>
            ))}
          </Direction>
        )}
      </Card>
      <SectionTitle>{t('pattern.example')}</SectionTitle>
      <Card>
        <View style={layout.row}>
          <Text size="large" bold style={layout.fill}>
            {example.prompt}
          </Text>
          <ListenButton text={example.text} />
        </View>
        <RoleBands sentence={example} />
        <Button kind="plain" icon={ScanText} label={t('xray.button')} onPress={() => setXRayOpen(true)} />
      </Card>
      {xRayOpen && <XRay sentence={example} onClose={() => setXRayOpen(false)} />}
    </>
  );
}
