import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import { resolve } from 'node:path';
import { execa } from 'execa';
import { findChromium } from '../dev/chromium';
import { listDatabases } from '../dev/postgres';
import { runProgram } from '../server/src/run-program';

const RESULTS = resolve('test-results');
const run = execa({
  stdio: 'inherit',
  reject: false,
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});

const jestCounts = (report) => ({ passed: report.numPassedTests, failed: report.numFailedTests });
const playwrightCounts = ({ stats }) => ({ passed: stats.expected, failed: stats.unexpected });

/** A suite that fails outside any test still counts as a failure. */
async function suite(name, command, count) {
  const file = `${RESULTS}/${name}.json`;
  const outcome = await command(file);
  const { passed, failed } = count(JSON.parse(readFileSync(file, 'utf8')));
  return { passed, failed: Math.max(failed, Number(outcome.failed)) };
}

const serverTests = () =>
  suite(
    'server',
    (file) => run`npm run test:server -- --reporter=dot --reporter=json --outputFile=${file}`,
    jestCounts,
  );

const componentTests = () =>
  suite('app', (file) => run`npm run test:app -- --json --outputFile=${file}`, jestCounts);

const browserTests = () =>
  suite(
    'e2e',
    (file) =>
      run({ env: { PLAYWRIGHT_JSON_OUTPUT_FILE: file } })`npm run test:e2e -- --reporter=dot,json`,
    playwrightCounts,
  );

runProgram(async () => {
  findChromium();
  await listDatabases();
  rmSync(RESULTS, { recursive: true, force: true });
  mkdirSync(RESULTS);

  const webBuild = run({ reject: true, stdio: 'pipe' })`npm run build --workspace app`;
  const results = await Promise.all([serverTests(), componentTests(), webBuild.then(browserTests)]);

  const total = (key) => results.reduce((sum, result) => sum + result[key], 0);
  console.log(`\n${total('passed')} passed, ${total('failed')} failed`);
  process.exitCode = total('failed') ? 1 : 0;
});
