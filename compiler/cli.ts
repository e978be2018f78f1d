import { Command, InvalidArgumentError } from 'commander';
import { check } from './commands/check';
import { compile } from './commands/compile';
import { coverage } from './commands/coverage';
import { dealSheet } from './commands/deal';
import { grade } from './commands/grade';
import { meanings } from './commands/meanings';
import { notes } from './commands/notes';
import { sample } from './commands/sample';
import { show } from './commands/show';
import { spell } from './commands/spell';
import { Content } from './content';
import { ContentError } from './read/source';

const program = new Command('npm run content --').option('--content <folder>', 'the authored course', 'content');

function lower(text: string): string {
  return text.toLowerCase();
}

function wholeNumber(text: string): number {
  if (!/^\d{1,9}$/.test(text)) throw new InvalidArgumentError('Give a whole number.');
  return Number(text);
}

/** Adds a command that prints its result, or what is wrong and exits with 1. */
function command<Args extends unknown[]>(
  usage: string,
  description: string,
  run: (content: Content, ...args: Args) => string | Promise<string>,
): Command {
  return program
    .command(usage)
    .description(description)
    .action(async (...args) => {
      try {
        console.log(await run(new Content(program.opts().content), ...(args as Args)));
      } catch (error) {
        if (!(error instanceof ContentError)) throw error;
        console.log(error.message);
        process.exitCode = 1;
      }
    });
}

command(
  'check [codes...]',
  'report every fault, with file, line and cause',
  (content, codes: string[], { level }: { level?: string }) =>
    check(content, [...codes, ...(level ? [level] : [])].map(lower)),
).option('--level <level>', 'only this level');

command(
  'show <source> <target> [unit-or-level]',
  'print what a learner would see',
  (content, source: string, target: string, part: string | undefined, { brief }: { brief: boolean }) =>
    show(content, lower(source), lower(target), part, brief),
).option('--brief', 'leave out glosses and notes', false);

command('meanings [unit-or-level]', 'print each sentence in English, with its context and concepts', meanings);

command('notes', 'print the labels and the note catalogue', notes);

command('readings <code>', 'list the spellings that lack a reading', (content, code: string) =>
  [...content.linked(lower(code)).scope.readings.missing].join('\n'),
);

command('spell [codes...]', 'report words that the dictionaries do not know', (content, codes: string[]) =>
  spell(content, codes.map(lower)),
);

command('coverage [codes...]', 'print a row of counts for each language', (content, codes: string[]) =>
  coverage(content, codes.map(lower)),
);

command('deal <code>', 'print a sheet for the blind solve', (content, code: string, { seed }: { seed: number }) =>
  dealSheet(content, lower(code), seed),
).option('--seed <number>', 'which sentences are drawn', wholeNumber, 1);

command('grade <file>', 'check a filled sheet, or answers exported from the app', grade);

command(
  'sample <code>',
  'print 100 sentences to translate back into English',
  (content, code: string, { seed, reveal }: { seed: number; reveal: boolean }) =>
    sample(content, lower(code), seed, reveal),
)
  .option('--seed <number>', 'which sentences are drawn', wholeNumber, 1)
  .option('--reveal', 'print their ids and English instead', false);

command('compile', 'write the packs of the languages that changed', (content, { out }: { out: string }) =>
  compile(content, out),
).option('--out <folder>', 'where the app finds them', 'generated');

void program.parseAsync();
