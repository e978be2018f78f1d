import { type ReactElement, useState } from 'react';
import type { Role } from '../course/roles';
import type { Sentence } from '../course/route';
import { runsOf, writtenRun } from '../course/x-ray';
import { useTranslate } from '../i18n/interface';
import { useRoute } from '../state/hooks';
import { Direction } from '../ui/direction';
import { Heading } from '../ui/heading';
import { layout } from '../ui/layout';
import { Body } from '../ui/screen';
import { Text } from '../ui/text';
import { RoleBands } from './sentence/role-bands';
import { TileButton } from './sentence/tile-button';
import { TileFace } from './sentence/tile-face';
import { Verdict } from './verdict';

interface Props {
  sentence: Sentence;
  role: Role;
  onContinue: () => void;
}

/** The sentence was never built, so the answer moves no review item. */
export function FindRole({ sentence, role, onContinue }: Props): ReactElement {
  const t = useTranslate();
  const { language } = useRoute().target;
  const [tapped, setTapped] = useState<Role>();
  return (
    <>
      <Body>
        <Heading size="sentence" bold>
          {t('find.title', { role: t(`role.${role}`) })}
        </Heading>
        {tapped ? (
          <>
            <RoleBands sentence={sentence} />
            <Text quiet>{sentence.prompt}</Text>
          </>
        ) : (
          <Direction language={language} testID="parts" style={layout.wrap}>
            {runsOf(sentence.target, sentence.target.say, language).map((run) => {
              const tiles = run.tokens.map(({ tile }) => tile);
              const reading = tiles.flatMap((tile) => tile.reading ?? []).join(' ') || undefined;
              return (
                <TileButton
                  key={run.phrase}
                  label={run.text}
                  word={{ text: run.text, reading, keys: tiles.flatMap(({ keys }) => keys) }}
                  onPress={() => setTapped(run.role)}
                >
                  <TileFace text={writtenRun(run).trimEnd()} reading={reading} />
                </TileButton>
              );
            })}
          </Direction>
        )}
      </Body>
      {tapped && <Verdict kind={tapped === role ? 'right' : 'wrong'} sentence={sentence} onContinue={onContinue} />}
    </>
  );
}
