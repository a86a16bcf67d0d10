import { Command } from 'commander';
import { runProgram } from '../run-program';
import { jobsCommand } from './jobs';
import { moderatorCommand } from './moderator';

runProgram(() =>
  new Command('npm run admin --').addCommand(jobsCommand).addCommand(moderatorCommand).parseAsync(),
);
