import { useState } from 'react';
import type { Sentence } from '../../course/route';
import { quote } from '../../course/wording';
import { useTranslate } from '../../i18n/interface';
import { type Build, check, reject } from '../../learning/build';
import { readTypedAnswer } from '../../learning/typed-answer';
import { useRoute } from '../../state/hooks';
import type { Change } from '../use-machine';

export interface Typing {
  text: string;
  setText: (text: string) => void;
  /** The text of the last check, and what only typing can have to say about it. */
  checked?: { text: string; remark?: string };
  submit: () => void;
}

export function useTyping(sentence: Sentence, change: Change<Build>): Typing {
  const t = useTranslate();
  const route = useRoute();
  const [text, setText] = useState('');
  const [checked, setChecked] = useState<Typing['checked']>();

  function submit(): void {
    if (!text.trim()) return;
    const answer = readTypedAnswer(text, sentence, route.target);
    if (answer.kind === 'tiles') {
      const word = answer.unaccented.map((tile) => quote(route, sentence.target.tiles[tile]!.text)).join(' ');
      setChecked({ text, remark: word ? t('type.accents', { word }) : undefined });
      change((build) => check(build, sentence, answer.tiles));
    } else {
      setChecked({ text, remark: t(`type.${answer.kind}`, { typed: quote(route, answer.typed) }) });
      change((build) =>
        answer.kind === 'other-form' ? reject(build, sentence, []) : { ...build, rejected: undefined },
      );
    }
  }
  return { text, setText, checked, submit };
}
