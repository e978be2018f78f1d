import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MAIN_ROLES } from '../../course/roles';
import { Spark } from '../../ui/motion';
import { Statement } from '../../ui/notice';
import { useTheme } from '../../ui/theme';

const SPARKS = [...MAIN_ROLES, ...MAIN_ROLES, ...MAIN_ROLES];

const styles = StyleSheet.create({ spark: { position: 'absolute', width: 22, height: 13, borderRadius: 4 } });

/** Small tiles in the roles' colours burst from behind the tick. */
export function Celebration({ title, text }: { title: string; text?: string }): ReactElement {
  const { bands, right } = useTheme();
  return (
    <Statement icon={Check} tint={right} title={title} text={text}>
      {SPARKS.map((role, at) => {
        const [angle, reach] = [(2 * Math.PI * at) / SPARKS.length, at % 2 ? 125 : 90];
        return (
          <Spark
            key={at}
            x={reach * Math.cos(angle)}
            y={reach * Math.sin(angle)}
            style={[styles.spark, { backgroundColor: bands[role].text }]}
          />
        );
      })}
    </Statement>
  );
}
