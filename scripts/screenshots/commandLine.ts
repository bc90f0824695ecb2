import { parseArgs } from 'node:util';
import type { Variant } from './captureScene';

export interface CommandLine {
  /** Prefixes of `<feature>/<scene name>`. Empty selects every scene. */
  sceneFilters: string[];
  variants: Variant[];
  runningUrl?: string;
}

function parseChoices<Choice>(
  optionName: string,
  text: string,
  choices: readonly Choice[],
): Choice[] {
  const selectedChoices = choices.filter(choice => text === 'all' || text === String(choice));
  if (selectedChoices.length === 0) {
    throw new RangeError(`--${optionName} must be ${choices.join(', ')} or all, received ${text}`);
  }
  return selectedChoices;
}

export function parseCommandLine(): CommandLine {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      theme: { type: 'string', default: 'light' },
      language: { type: 'string', default: 'en' },
      width: { type: 'string', default: '390' },
      url: { type: 'string', default: process.env.PREVIEW_URL },
    },
  });
  const themes = parseChoices('theme', values.theme, ['light', 'dark'] as const);
  const languages = parseChoices('language', values.language, ['en', 'de'] as const);
  const widths = parseChoices('width', values.width, [390, 320]);
  return {
    sceneFilters: positionals,
    variants: themes.flatMap(theme =>
      languages.flatMap(language => widths.map(width => ({ theme, language, width }))),
    ),
    runningUrl: values.url,
  };
}
