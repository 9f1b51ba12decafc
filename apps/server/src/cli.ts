#!/usr/bin/env node
import { Command, InvalidArgumentError } from 'commander';
import { description, version } from '../../../package.json';
import { loadSettings, withStorage } from './commands/context';
import { serve } from './commands/serve';
import { SetupError } from './settings/settings';
import { summarizeUsage } from './usage/summary';

function wholeNumber(text: string): number {
  if (!/^[1-9]\d{0,5}$/.test(text))
    throw new InvalidArgumentError('It must be a whole number, from 1.');
  return Number(text);
}

const program = new Command('aside').description(description).version(version);

program
  .command('serve')
  .description('serve the API and the cards, and in local mode the preview')
  .action(() => serve(loadSettings()));

program
  .command('usage')
  .description('show requests, sends, failures and tokens by day (UTC) and model')
  .option('--days <n>', 'how many days to show', wholeNumber, 7)
  .option('--json', 'print JSON')
  .action(({ days, json }: { days: number; json?: true }) =>
    withStorage(async ({ db }) => {
      const lines = await summarizeUsage(db, days, Date.now());
      if (json) console.log(JSON.stringify(lines));
      else if (lines.length > 0) console.table(lines);
      else console.log('Nothing was used in that time.');
    })
  );

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
