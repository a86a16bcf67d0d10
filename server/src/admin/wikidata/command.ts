import { Command, InvalidArgumentError, Option } from 'commander';
import { z } from 'zod';
import { buildCatalog } from './build';
import type { Connection } from './client';
import type { Choices, Progress } from './gather';

const parsedBy =
  <Value>(schema: z.ZodType<Value>, advice: string) =>
  (text: string): Value => {
    const parsed = schema.safeParse(text);
    if (!parsed.success) throw new InvalidArgumentError(advice);
    return parsed.data;
  };

const address = parsedBy(z.url({ protocol: /^https?$/ }), 'Give an http or https address.');
const contact = parsedBy(
  z.union([z.email(), z.httpUrl().transform((url) => new URL(url).href)]),
  'Give an e-mail address or a web address.',
);
const popularity = parsedBy(
  z.string().regex(/^\d+$/).transform(Number).pipe(z.number().max(100)),
  'Give a whole number from 0 to 100.',
);

/** One line for each per cent of a step. */
function percentPrinter(): (progress: Progress) => void {
  let last = '';
  return ({ step, done, total }) => {
    const reached = `${step}: ${Math.floor((100 * done) / total)}%`;
    if (reached !== last) console.log(`${reached} (${done} of ${total})`);
    last = reached;
  };
}

async function build(file: string, options: Connection & Choices): Promise<void> {
  const { works, artists } = await buildCatalog(file, {
    ...options,
    onProgress: percentPrinter(),
    onRetry: (reason) => console.log(`${reason}. Trying again.`),
  }).catch((cause: Error) => {
    throw new Error(`${cause.message}\nRun the same command to go on from here.`, { cause });
  });
  console.log(`Wrote ${works} works and ${artists} artists to ${file}.`);
}

export const buildCommand = new Command('build')
  .description('write a catalog file from Wikidata, or go on with one that was interrupted')
  .argument('<file>', 'the file to write, plain or .gz')
  .addOption(
    new Option('--contact <address>', 'your e-mail or web address, which Wikidata asks for')
      .env('WIKIDATA_CONTACT')
      .argParser(contact)
      .makeOptionMandatory(),
  )
  .option('--min-popularity <0-100>', 'leave out works that are less well known', popularity, 40)
  .option('--artwork', "link to covers and portraits, whose hosts see members' addresses", false)
  .addOption(
    new Option('--sparql-url <url>', 'the SPARQL endpoint')
      .env('WIKIDATA_SPARQL_URL')
      .argParser(address)
      .default('https://query.wikidata.org/sparql'),
  )
  .addOption(
    new Option('--api-url <url>', 'the API that serves wbgetentities')
      .env('WIKIDATA_API_URL')
      .argParser(address)
      .default('https://www.wikidata.org/w/api.php'),
  )
  .action(build);
