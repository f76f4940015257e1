import '../launcher/testPorts.js';
import { fromRoot } from '../../scripts/paths.js';
import { runTool } from '../../scripts/tools.js';
import { provideTestStack } from '../launcher/testStack.js';

const vitest = (project) => (args) => runTool('vitest', ['run', '--project', project, ...args]);

const playwright = (project) => async (args) => {
  await (await import('../launcher/browser.js')).provideBrowser();
  await (await import('../launcher/webApp.js')).buildWebApp();
  await runTool('playwright', ['test', `--project=${project}`, ...args]);
};

async function lint(args) {
  const paths = args.length > 0 ? args : ['.'];
  await runTool('eslint', ['--max-warnings', '0', ...paths]);
  await runTool('prettier', ['--check', '--log-level', 'warn', ...paths]);
}

const SUITES = {
  lint: { run: lint },
  unit: { run: vitest('unit') },
  phone: { run: (args) => runTool('jest', args, { cwd: fromRoot('frontend') }) },
  release: { run: vitest('release') },
  rules: { needsStack: true, run: vitest('rules') },
  api: { needsStack: true, run: vitest('api') },
  simulate: { needsStack: true, run: (args) => runTool('node', ['test/simulation/run.js', ...args]) },
  e2e: { needsStack: true, run: playwright('e2e') },
  indexes: { run: vitest('indexes') },
  screens: { needsStack: true, run: playwright('screens') },
  bench: {
    needsStack: true,
    run: (args) => playwright('bench')(['--reporter=./bench/reporter.js', ...args]),
  },
};

const EVERYTHING = [
  ['lint'],
  ['unit'],
  ['phone'],
  ['release'],
  ['rules'],
  ['api'],
  ['simulate', '--short'],
  ['e2e'],
  ['indexes'],
];

export default async function test(request) {
  let releaseStack;
  try {
    for (const [name, ...args] of request.length > 0 ? [request] : EVERYTHING) {
      if (!SUITES[name])
        throw new Error(`There is no suite "${name}". Choose from: ${Object.keys(SUITES).join(', ')}.`);
      if (SUITES[name].needsStack) releaseStack ??= await provideTestStack();
      const startedAt = performance.now();
      await SUITES[name].run(args);
      console.log(`Finished ${name} in ${Math.round((performance.now() - startedAt) / 1000)} s\n`);
    }
  } finally {
    await releaseStack?.();
  }
}
