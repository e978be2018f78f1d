import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { Fragment, type ReactElement, useMemo, useState } from 'react';
import { Modal } from 'react-native';
import type { Clause, Order } from '../../course/pack';
import type { Sentence } from '../../course/route';
import { wordNote } from '../../course/wording';
import { writeOut } from '../../course/writing';
import { xRay } from '../../course/x-ray';
import { useTranslate } from '../../i18n/interface';
import { useRoute } from '../../state/hooks';
import { AfterFirstFrame } from '../../ui/after-first-frame';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { SectionTitle } from '../../ui/heading';
import { layout } from '../../ui/layout';
import { Body, Footer, Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TopBar } from '../../ui/top-bar';
import { Fact } from '../sentence/fact';
import { ListenButton } from '../sentence/listen-button';
import { LookUpProvider } from '../sentence/look-up';
import { Diagram } from './diagram';
import { OtherOrders } from './other-orders';
import { PhraseCard } from './phrase-card';

interface Props {
  sentence: Sentence;
  /** The order that the learner built. */
  order?: Order;
  onClose: () => void;
}

function kindOf({ parent, describes }: Clause): 'main' | 'relative' | 'adverbial' {
  if (parent === undefined) return 'main';
  return describes === undefined ? 'adverbial' : 'relative';
}

export function XRay({ sentence, order: built, onClose }: Props): ReactElement {
  const order = built ?? sentence.target.say;
  const t = useTranslate();
  const route = useRoute();
  const { tiles, clauses, notes = [] } = sentence.target;
  const runs = useMemo(() => xRay(route, sentence, order, t), [route, sentence, order, t]);
  const [chosen, setChosen] = useState<number>();

  return (
    <Modal statusBarTranslucent aria-label={t('xray.title')} onRequestClose={onClose}>
      <Screen>
        <LookUpProvider>
          <TopBar>
            <IconButton label={t('action.close')} icon={ChevronDown} onPress={onClose} />
            <Text role="heading" size="large" bold style={layout.fill}>
              {t('xray.title')}
            </Text>
            <ListenButton text={writeOut(tiles, order, route.target.language)} />
          </TopBar>
          <Body>
            <Diagram
              sentence={sentence}
              targetRuns={runs}
              chosen={chosen}
              onChoose={(run) => setChosen(run === chosen ? undefined : run)}
            />
            <AfterFirstFrame>
              {runs.map((run, at) => (
                <Fragment key={at}>
                  {clauses.length > 1 && run.clause !== runs[at - 1]?.clause && (
                    <SectionTitle>{t(`xray.clause.${kindOf(clauses[run.clause]!)}`)}</SectionTitle>
                  )}
                  <PhraseCard run={run} chosen={at === chosen} />
                </Fragment>
              ))}
              {notes.length > 0 && (
                <Card>
                  <Fact label={t('xray.unsaid')} text={notes.map((note) => wordNote(route, note)).join('\n')} />
                </Card>
              )}
              <OtherOrders sentence={sentence} order={order} />
            </AfterFirstFrame>
          </Body>
          <Footer>
            <Button label={t('action.continue')} onPress={onClose} />
          </Footer>
        </LookUpProvider>
      </Screen>
    </Modal>
  );
}
