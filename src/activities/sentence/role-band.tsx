import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { bandOf } from '../../course/roles';
import type { ExplainedRun } from '../../course/x-ray';
import { useTranslate } from '../../i18n/interface';
import { useRoute } from '../../state/hooks';
import { Direction } from '../../ui/direction';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { Ruby } from './ruby';
import { Word } from './word';

interface Props extends Pick<ViewProps, 'onLayout'> {
  run: ExplainedRun;
  chosen?: boolean;
  glossed?: boolean;
  onPress?: () => void;
}

const styles = StyleSheet.create({
  band: {
    flexGrow: 1,
    alignItems: 'flex-start',
    borderRadius: 14,
    borderWidth: 2,
    paddingHorizontal: 7,
    paddingVertical: 5,
  },
  words: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 7, maxWidth: '100%' },
  gloss: { maxWidth: 120, alignSelf: 'center' },
});

/** A phrase in its role's colour, under the role's name. */
export function RoleBand({ run, chosen, glossed = true, onPress, onLayout }: Props): ReactElement {
  const t = useTranslate();
  const { language } = useRoute().target;
  const { fill, text } = useTheme().bands[bandOf(run.role)];
  return (
    <Direction
      language={language}
      testID="band"
      onLayout={onLayout}
      style={[styles.band, { backgroundColor: fill, borderColor: chosen ? text : fill }]}
    >
      <Text size="caption" bold color={text}>
        {t(`role.${run.role}`)}
      </Text>
      <Direction language={language} style={styles.words}>
        {run.tokens.map(({ tile, written, gloss }, at) => (
          <Word key={at} word={tile} onPress={onPress}>
            <Ruby text={written} reading={tile.reading} bold />
            {glossed && (
              <Text size="caption" centred color={text} style={styles.gloss}>
                {gloss}
              </Text>
            )}
          </Word>
        ))}
      </Direction>
    </Direction>
  );
}
