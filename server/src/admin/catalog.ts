import { Command } from 'commander';
import { SECOND } from '../clock';
import { readCatalogFiles } from '../privileged/catalog/file';
import { loadCatalog, type Progress } from '../privileged/catalog/load';
import type { Tally } from '../privileged/catalog/write';
import { buildCommand } from './wikidata/command';
import { withStorage } from './with-storage';

const count = (value: number): string => value.toLocaleString('en');

function progressPrinter(): (progress: Progress) => void {
  let last = { step: '', at: 0 };
  return ({ step, lines, total }) => {
    if (step === last.step && performance.now() - last.at < 2 * SECOND) return;
    last = { step, at: performance.now() };
    const share = [lines, total].flatMap((value) => (value ? count(value) : [])).join(' of ');
    console.log(share ? `${step}: ${share} lines` : step);
  };
}

const describe = ({ added, updated, unchanged }: Tally): string =>
  `${count(added)} added, ${count(updated)} updated, ${count(unchanged)} unchanged`;

export const catalogCommand = new Command('catalog').description('works and artists');

catalogCommand.addCommand(buildCommand);
catalogCommand
  .command('load <file>')
  .description('add or update the records of a catalog file, plain or .gz')
  .action((file: string) =>
    withStorage(async ({ bulkDb }) => {
      const { works, artists } = await loadCatalog(bulkDb, {
        read: () => readCatalogFiles(file),
        origin: 'operator',
        onProgress: progressPrinter(),
        indexDb: bulkDb,
      });
      console.log(`Works: ${describe(works)}.\nArtists with a line: ${describe(artists)}.`);
    }),
  );
