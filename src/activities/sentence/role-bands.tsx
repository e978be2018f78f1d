import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Order } from '../../course/pack';
import type { Sentence } from '../../course/route';
import { xRay } from '../../course/x-ray';
import { useTranslate } from '../../i18n/interface';
import { useRoute } from '../../state/hooks';
import { Direction } from '../../ui/direction';
import { layout } from '../../ui/layout';
import { Reveal } from '../../ui/motion';
import { RoleBand } from './role-band';

const styles = StyleSheet.create({ bands: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });

/** A whole sentence as bands, revealed in order. */
export function RoleBands({ sentence, order }: { sentence: Sentence; order?: Order }): ReactElement {
  const route = useRoute();
  return (
    <Direction language={route.target.language} style={styles.bands}>
      {xRay(route, sentence, order ?? sentence.target.say, useTranslate()).map((run, at) => (
        <Reveal key={at} turn={at} style={layout.within}>
          <RoleBand run={run} />
        </Reveal>
      ))}
    </Direction>
  );
}
