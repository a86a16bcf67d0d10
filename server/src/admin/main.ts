import { Command } from 'commander';
import { runProgram } from '../run-program';
import { catalogCommand } from './catalog';
import { jobsCommand } from './jobs';
import { moderatorCommand } from './moderator';

runProgram(() =>
  new Command('npm run admin --')
    .addCommand(catalogCommand)
    .addCommand(jobsCommand)
    .addCommand(moderatorCommand)
    .parseAsync(),
);
