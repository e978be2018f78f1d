import type { ReactElement } from 'react';
import type { Sentence } from '../../course/route';
import { runsOf } from '../../course/x-ray';
import { useRoute } from '../../state/hooks';
import { RunningText, type RunningTextProps } from './running-text';

export function SentenceText({
  sentence: { target, text },
  ...rest
}: RunningTextProps & { sentence: Sentence }): ReactElement {
  const runs = runsOf(target, target.say, useRoute().target.language);
  return <RunningText text={text} words={runs.flatMap(({ tokens }) => tokens)} {...rest} />;
}
