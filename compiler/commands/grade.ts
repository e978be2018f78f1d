import { isAccepted } from '../../src/learning/typed-answer';
import type { Content } from '../content';
import { ContentError, type Fault, openSource } from '../read/source';
import { refuseFaults } from './check';
import { openRoute } from './selection';

const MOST_REJECTING = 3;
const MOST_ACCEPTING = 1;

/** The second half of the blind solve. It also reads the answers that a learner exported after objecting. */
export function grade(content: Content, file: string): string {
  const faults: Fault[] = [];
  const sheet = openSource(file, faults, { anyUnicodeForm: true });
  const code = sheet.at('language').text()?.toLowerCase();
  sheet.at('answers').required();
  refuseFaults(faults);
  const { route } = openRoute(content, 'en', code!);

  const lines: string[] = [];
  const answers = sheet.at('answers').pairs();
  const tally = { rejecting: 0, accepting: 0 };
  for (const [id, entry] of answers) {
    entry.allowOnly(['right', 'wrong'], 'field');
    if (!route.hasSentence(id)) entry.fault(`unknown sentence "${id}"`);
    if (!route.hasSentence(id) || !entry.at('right').required()) continue;
    const sentence = route.sentence(id);
    const passes = (answer: string): boolean => isAccepted(answer, sentence, route.target.language);
    const rejected = entry
      .at('right')
      .parseEach(String)
      .filter((answer) => !passes(answer));
    const accepted = entry.at('wrong').parseEach(String).filter(passes);
    if (rejected.length + accepted.length === 0) continue;
    tally.rejecting += Math.sign(rejected.length);
    tally.accepting += Math.sign(accepted.length);
    lines.push(`${id}  ${sentence.prompt}`, `  = ${sentence.text}`);
    lines.push(
      ...rejected.map((answer) => `  rejected: ${answer}`),
      ...accepted.map((answer) => `  accepted, but meant as wrong: ${answer}`),
    );
  }
  refuseFaults(faults);

  lines.push(
    `Of ${answers.length} sentences, ${tally.rejecting} reject an answer given as right and ${tally.accepting} accept one given as wrong.`,
  );
  if (tally.rejecting <= MOST_REJECTING && tally.accepting <= MOST_ACCEPTING) return lines.join('\n');
  throw new ContentError(
    [...lines, `At most ${MOST_REJECTING} and ${MOST_ACCEPTING} may stand once the review has judged each.`].join('\n'),
  );
}
