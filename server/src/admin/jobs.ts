import { Command } from 'commander';
import { JOBS } from '../jobs/all';
import { withStorage } from './with-storage';

export const jobsCommand = new Command('jobs').description('background jobs');

const runCommand = jobsCommand
  .command('run')
  .description('run a scheduled job now, and wait for it');

for (const [name, job] of Object.entries(JOBS).filter(([, { schedule }]) => schedule)) {
  runCommand.command(name).action(() =>
    withStorage(async (storage) => {
      await job.run(storage, {});
      console.log(`Finished ${name}.`);
    }),
  );
}
