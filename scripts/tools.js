import { execa } from 'execa';
import { fromRoot } from './paths.js';

export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs one of the project's own tools in the foreground. */
export const runTool = (tool, args, options) =>
  execa(tool, args, {
    cwd: fromRoot(),
    preferLocal: true,
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
  });
