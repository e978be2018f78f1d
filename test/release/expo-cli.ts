import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const REPOSITORY = join(__dirname, '../..');

export function runExpo(cwd: string, args: string[]): void {
  // Jest's variables would make Babel and Metro build for tests.
  const env = { ...process.env, JEST_WORKER_ID: undefined, NODE_ENV: 'production' };
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    stdio: 'pipe',
    env: { ...env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
