import { parseArgs } from 'node:util';
import { PLANTS } from './faults.js';
import { simulate } from './simulate.js';

const FULL = { operations: 5000, days: 365, leases: 60 };
const SHORT = { operations: 250, days: 60, leases: 12 };
const USAGE = `Usage: npm run simulate -- [--seed N] [--short] [--plant ${Object.keys(PLANTS).join('|')}]`;

function readOptions() {
  const options = {
    seed: { type: 'string', default: '1' },
    short: { type: 'boolean' },
    plant: { type: 'string' },
  };
  try {
    const { values } = parseArgs({ options });
    if (!/^\d+$/.test(values.seed)) throw new Error('The seed must be a whole number.');
    if (values.plant && !Object.hasOwn(PLANTS, values.plant))
      throw new Error('There is no such fault to plant.');
    return values;
  } catch (error) {
    console.error(`${error.message}\n${USAGE}`);
    process.exit(2);
  }
}

const { seed, short, plant } = readOptions();
const size = short ? SHORT : FULL;
console.log(`Seed ${seed}: ${size.operations} operations, ${size.leases} leases, about ${size.days} days`);
const onProgress = (count) => console.log(`  the books agree after ${count}`);
const { done, counts, failure } = await simulate({ ...size, seed, plant, onProgress });

for (const group of Object.keys(counts).sort()) {
  console.log(`\n${group}`);
  for (const [name, count] of Object.entries(counts[group]).sort((a, b) => b[1] - a[1]))
    console.log(`${String(count).padStart(7)}  ${name}`);
}
if (failure) {
  console.error(`\nSeed ${seed} failed after ${done} operations.\n`, failure);
  process.exitCode = 1;
} else {
  console.log(`\nSeed ${seed}: every invariant held through ${done} operations.`);
}
