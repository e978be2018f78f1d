import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { bandOf } from '../../course/roles';
import type { ExplainedRun } from '../../course/x-ray';
import { useTranslate } from '../../i18n/interface';
import { useRoute, useSetting } from '../../state/hooks';
import { Card, Chip } from '../../ui/card';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { Fact } from '../sentence/fact';
import { ListenButton } from '../sentence/listen-button';

const styles = StyleSheet.create({ words: { borderStartWidth: 3, paddingStart: 10, gap: 4 } });

export const PhraseCard = memo(function PhraseCard({
  run,
  chosen,
}: {
  run: ExplainedRun;
  chosen: boolean;
}): ReactElement {
  const t = useTranslate();
  const { language } = useRoute().target;
  const tint = useTheme().bands[bandOf(run.role)];
  const showsReadings = useSetting('readings') && language.hasReadings;
  const saysMore = showsReadings || run.tokens.some(({ gloss, note }) => note !== undefined || gloss !== run.meaning);
  return (
    <Card testID="phrase" chosen={chosen}>
      <View style={layout.row}>
        <View style={[layout.wrap, layout.fill]}>
          <Chip label={t(`role.${run.role}`)} tint={tint} />
          <Text size="large" bold language={language}>
            {run.text}
          </Text>
        </View>
        <ListenButton text={run.text} />
      </View>
      <Fact testID="meaning" label={t('xray.meaning')} text={run.meaning} />
      {saysMore && (
        <View style={[styles.words, { borderColor: tint.fill }]}>
          {run.tokens.map(({ tile, gloss, note }, at) => (
            <View key={at}>
              <View style={layout.wrap}>
                <Text bold language={language} color={tint.text}>
                  {tile.text}
                </Text>
                {showsReadings && <Text quiet>{tile.reading}</Text>}
                <Text>{gloss}</Text>
              </View>
              {note !== undefined && note !== run.why && (
                <Text size="small" quiet>
                  {note}
                </Text>
              )}
            </View>
          ))}
        </View>
      )}
      <Fact testID="why" label={t('xray.why')} text={run.why} />
    </Card>
  );
});
