import { join } from 'node:path';

export const fromRoot = (...parts) => join(import.meta.dirname, '..', ...parts);
