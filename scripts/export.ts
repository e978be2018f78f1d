import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';
import { program } from 'commander';
import { makeInstallable } from './make-installable';

/** React Native ships no Hermes compiler for Linux on Arm. */
const BYTECODE_FLAGS = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

async function exportApp(root: string, platform: string): Promise<void> {
  const { status } = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--platform', platform, ...BYTECODE_FLAGS],
    { cwd: root, stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  if (status !== 0) process.exit(status ?? 1);
  await makeInstallable(resolve(root, 'dist'));
}

void program
  .description('Export an Expo root into its dist folder, with the web build as a PWA')
  .argument('<root>', '"." for the release, or "dev"')
  .argument('<platform>', '"all" or "web"')
  .action(exportApp)
  .parseAsync();
