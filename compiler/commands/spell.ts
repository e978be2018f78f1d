import type { Content } from '../content';
import { forEachLanguage } from '../parallel';
import { refuseFaults } from './check';

export async function spell(content: Content, named: string[]): Promise<string> {
  const codes = content.selected(named).filter((code) => content.setting(code, 'dictionary'));
  refuseFaults((await forEachLanguage(content, codes, 'spell')).flatMap(({ faults }) => faults));
  return codes.length > 0 ? `No unknown words in ${codes.join(' ')}` : 'No dictionary is set, so nothing was checked';
}
