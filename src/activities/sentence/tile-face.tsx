import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/icon';
import { layout } from '../../ui/layout';
import { TARGET, useTheme } from '../../ui/theme';
import { Ruby } from './ruby';

export type TileLook = 'plain' | 'chosen' | 'right' | 'wrong' | 'gap';

interface Props {
  text: string;
  reading?: string;
  look?: TileLook;
  dense?: boolean;
}

const styles = StyleSheet.create({
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: TARGET,
    minHeight: TARGET,
    paddingHorizontal: 11,
    paddingVertical: 3,
    borderRadius: 13,
    borderWidth: 1.5,
    borderBottomWidth: 4,
  },
  dense: { paddingHorizontal: 7, paddingVertical: 0 },
  cross: { position: 'absolute', top: -8, end: -6 },
});

/** The frame of a tile, a match card or an option. An error has its own outline and icon, so it needs no colour. */
export function Face({
  look = 'plain',
  dense,
  children,
}: Pick<Props, 'look' | 'dense'> & { children: ReactElement }): ReactElement {
  const { card, line, accent, right, wrong, bands } = useTheme();
  const [backgroundColor, borderColor] = {
    plain: [card, line],
    chosen: [bands.subject.fill, accent],
    right: [right.fill, right.text],
    wrong: [wrong.fill, wrong.text],
    gap: [line, line],
  }[look];
  return (
    <View style={[styles.face, dense && styles.dense, { backgroundColor, borderColor }]}>
      {look === 'gap' ? <View style={layout.unseen}>{children}</View> : children}
      {look === 'wrong' && (
        <View testID="wrong-mark" style={styles.cross}>
          <Badge of={X} size={22} tint={{ fill: wrong.text, text: card }} />
        </View>
      )}
    </View>
  );
}

export const TileFace = memo(function TileFace({ text, reading, look, dense }: Props): ReactElement {
  return (
    <Face look={look} dense={dense}>
      <Ruby text={text} reading={reading} size={dense ? 'body' : 'large'} />
    </Face>
  );
});
