import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const REPOSITORY = join(__dirname, '../..');

export function runExpo(cwd: string, args: string[]): void {
  // Jest's variables would make Babel and Metro build for tests.
  const { JEST_WORKER_ID, ...env } = process.env;
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    stdio: 'pipe',
    env: { ...env, NODE_ENV: 'production', CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
