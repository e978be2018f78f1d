import type { Claim } from '../../src/course/pack';
import type { Content } from '../content';

function claimText({ positions, when }: Claim): string {
  const where = positions.map((position) =>
    'labels' in position ? `${position.is} ${position.labels.join('/')}` : position.is,
  );
  return [where.join(', '), when.join(' ')].filter(Boolean).join('; ');
}

/** The labels and the note catalogue, with their English wording. */
export function notes(content: Content): string {
  const { pack } = content.linked('en');
  const catalogue = Object.entries(content.syllabus.notes).map(([id, { args, claim, manual }]) => {
    const limits = claim ? ` [${claimText(claim)}${manual ? '; manual' : ''}]` : '';
    return `${id}${args.length > 0 ? `(${args.join(',')})` : ''}${limits}: ${pack.notes[id]!.text}`;
  });
  return [...Object.entries(pack.labels).map(([label, gloss]) => `${label}: ${gloss}`), '', ...catalogue].join('\n');
}
