import {
  spawn,
  type ChildProcess,
  type SpawnOptions,
} from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;
const STARTUP_TIMEOUT_MS = 120_000;

/** A missing prerequisite. Its message is one line that says what to do. */
export class PrerequisiteError extends Error {}

const childProcesses = new Set<ChildProcess>();

function spawnChild(
  command: string,
  args: string[],
  options: SpawnOptions,
): ChildProcess {
  const child = spawn(command, args, {
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
  });
  childProcesses.add(child);
  child.on('exit', () => childProcesses.delete(child));
  return child;
}

async function stopProcesses(exitCode: number): Promise<never> {
  process.exitCode ??= exitCode;
  await Promise.all(
    [...childProcesses].map(child => {
      if (!child.killed) {
        child.kill();
      }
      return once(child, 'exit');
    }),
  );
  process.exit();
}

/** Runs a command to its end. If it fails, the script stops; the command has printed the reason. */
export async function runCommand(
  command: string,
  args: string[],
  options: SpawnOptions,
): Promise<void> {
  const [exitCode] = await once(spawnChild(command, args, options), 'exit');
  if (exitCode !== 0) {
    await stopProcesses(1);
  }
}

/** Starts a long-running process. When it exits, the script and its other processes stop. */
export function startService(
  command: string,
  args: string[],
  options: SpawnOptions,
): void {
  spawnChild(command, args, options).on('exit', () => stopProcesses(1));
}

/** Runs a start script, and stops its processes on a signal or an error. */
export function runScript(startServices: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stopProcesses(0));
  }
  startServices().catch(error => {
    console.error(error instanceof PrerequisiteError ? error.message : error);
    return stopProcesses(1);
  });
}

export async function isPortListening(
  port: number,
  host = '127.0.0.1',
): Promise<boolean> {
  const socket = connect(port, host);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** `portsByVariable` maps the name of each environment variable to the port that it sets. */
export async function assertPortsAvailable(
  portsByVariable: Record<string, number>,
): Promise<void> {
  for (const [variable, port] of Object.entries(portsByVariable)) {
    if (await isPortListening(port)) {
      throw new PrerequisiteError(
        `Port ${port} is in use. Stop the process that uses it, or set ${variable}.`,
      );
    }
  }
}

export async function waitForPort(port: number): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isPortListening(port))) {
    if (Date.now() > deadline) {
      throw new Error(
        `Port ${port} accepted no connection within ${STARTUP_TIMEOUT_MS} ms`,
      );
    }
    await delay(POLL_INTERVAL_MS);
  }
}
