import type { Route } from '../course/route';
import { type Progress, sentenceItem } from '../learning/progress';

function field(text: string): string {
  return `"${text.replaceAll('"', '""')}"`;
}

/** The learned sentences in Anki's text format: prompt, sentence and tags. The header keeps fields from being read as HTML. */
export function ankiNotes(route: Route, progress: Progress): string {
  const notes = route.patterns.flatMap((pattern) =>
    pattern.sentenceIds
      .filter((id) => sentenceItem(progress, id))
      .map((id) => {
        const { prompt, text } = route.sentence(id);
        return [prompt, text, `${route.id} ${pattern.level} ${pattern.id}`].map(field).join('\t');
      }),
  );
  return ['#separator:tab', '#html:false', '#tags column:3', ...notes, ''].join('\n');
}
