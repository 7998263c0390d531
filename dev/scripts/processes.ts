import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { TOOL_ENVIRONMENT } from '../settings';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** `expo export` with a Metro worker on every core. */
export const EXPORT_ARGS = ['export', '--max-workers', String(availableParallelism())];

const runningProcesses = new Set<ChildProcess>();
let isExiting = false;

/** Starts a child in its own process group, which `exitScript` interrupts as a whole. */
export function startProcess(command: string, args: string[], options: SpawnOptions = {}): ChildProcess {
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    detached: true,
    ...options,
    env: { ...process.env, ...TOOL_ENVIRONMENT, ...options.env },
  });
  runningProcesses.add(child);
  child.on('exit', () => runningProcesses.delete(child));
  return child;
}

export async function runProcess(command: string, args: string[], options?: SpawnOptions): Promise<void> {
  const [exitCode] = await once(startProcess(command, args, options), 'exit');
  if (exitCode !== 0) throw new Error(`"${command} ${args.join(' ')}" exited with code ${exitCode}`);
}

async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.pid === undefined) return;
  process.kill(-child.pid, 'SIGINT');
  await once(child, 'exit');
}

/** Prints `error`, if there is one, stops every child and exits. */
export async function exitScript(exitCode: number, error?: unknown): Promise<void> {
  if (isExiting) return;
  isExiting = true;
  if (error) console.error(error instanceof Error ? error.message : error);
  await Promise.allSettled([...runningProcesses].map(stopProcess));
  process.exit(exitCode);
}

export function runScript(script: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => void exitScript(130));
  script().then(
    () => exitScript(0),
    (error: unknown) => exitScript(1, error),
  );
}
