import { type ReactElement, useState } from 'react';
import type { Order } from '../../course/pack';
import type { Sentence } from '../../course/route';
import { writeOut } from '../../course/writing';
import { useTranslate } from '../../i18n/interface';
import { useRoute } from '../../state/hooks';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Direction } from '../../ui/direction';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Fact } from '../sentence/fact';

const FIRST_SHOWN = 4;
const MORE_SHOWN = 20;

export function OtherOrders({ sentence, order }: { sentence: Sentence; order: Order }): ReactElement | null {
  const t = useTranslate();
  const { language } = useRoute().target;
  const [shown, setShown] = useState(FIRST_SHOWN);
  const others = sentence.orders.filter((other) => other !== order);
  if (others.length === 0) return null;
  return (
    <Card>
      <Fact label={t('xray.also')} />
      <Direction language={language} style={layout.stack}>
        {others.slice(0, shown).map((other, at) => (
          <Text key={at} bold language={language}>
            {writeOut(sentence.target.tiles, other, language)}
          </Text>
        ))}
      </Direction>
      {others.length > shown && (
        <Button kind="text" label={t('xray.more')} onPress={() => setShown(shown + MORE_SHOWN)} />
      )}
    </Card>
  );
}
