import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');
export const PLATFORMS = ['android', 'ios'] as const;
export type PhonePlatform = (typeof PLATFORMS)[number];

/** The part of `react-native config` that Gradle and CocoaPods link from. */
export interface CliConfig {
  dependencies: Record<
    string,
    {
      platforms: {
        android: { sourceDir: string } | null;
        ios: { podspecPath: string } | null;
      };
    }
  >;
}

export function readProjectFile(filePath: string): string {
  return readFileSync(path.resolve(PROJECT_ROOT, filePath), 'utf8');
}

/** Returns stdout. A nonzero exit code throws an error that contains stderr. */
export function runCommand(executablePath: string, args: string[]): string {
  return execFileSync(executablePath, args, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

export function runReactNativeCli(args: string[]): string {
  const cliPath = path.join(PROJECT_ROOT, 'node_modules/react-native/cli.js');
  return runCommand(process.execPath, [cliPath, ...args]);
}

export function readCliConfig(): CliConfig {
  return JSON.parse(runReactNativeCli(['config']));
}

export function assertEmpty(violations: string[], description: string): void {
  if (violations.length > 0) {
    throw new Error(`${description}: ${violations.join(', ')}`);
  }
}
