import { Email, parseInput, type Me } from '@taste-archive/contract';
import { Command } from 'commander';
import { sql } from '../db/sql';
import { withStorage } from './with-storage';

const giveRole =
  (role: Me['role']) =>
  (address: string): Promise<void> =>
    withStorage(async ({ bulkDb }) => {
      const email = parseInput(Email, address);
      const found = await bulkDb.run(sql`UPDATE users SET role = ${role} WHERE email = ${email}`);
      if (!found)
        throw new Error(`No member has the address ${email}. They need to sign in first.`);
      console.log(`${email} is now a ${role}.`);
    });

export const moderatorCommand = new Command('moderator').description('who may moderate');

moderatorCommand
  .command('add <email>')
  .description('make a member a moderator')
  .action(giveRole('moderator'));
moderatorCommand
  .command('remove <email>')
  .description('make them an ordinary member again')
  .action(giveRole('member'));
