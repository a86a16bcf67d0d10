import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

export type Remember = <Answer>(question: unknown, ask: () => Promise<Answer>) => Promise<Answer>;

/**
 * Keeps each answer in a file named after its question. A build resumes by simply starting again,
 * and other options ask other questions, so they cannot be given a wrong answer.
 */
export const rememberIn =
  (folder: string): Remember =>
  async <Answer>(question: unknown, ask: () => Promise<Answer>) => {
    const name = createHash('sha256').update(JSON.stringify(question)).digest('hex');
    const path = join(folder, `${name}.json`);
    if (existsSync(path)) return JSON.parse(await readFile(path, 'utf8')) as Answer;
    const answer = await ask();
    await writeFile(`${path}.unfinished`, JSON.stringify(answer), { flush: true });
    await rename(`${path}.unfinished`, path);
    return answer;
  };
