import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as delay } from 'node:timers/promises';

import killTree from 'tree-kill';

import { isPortListening, requireFreePort } from './ports';

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;
const RETAINED_LINE_COUNT = 40;

export type Environment = Record<string, string>;

export interface ProcessDefinition {
  name: string;
  command: string;
  args: string[];
  cwd: string;
  /** Added to this process's own environment. */
  environment?: Environment;
  /** `start` resolves once this port accepts connections. */
  port?: number;
  /** Gives the process the terminal, for prompts and key commands. */
  isInteractive?: boolean;
}

export interface ProcessGroupOptions {
  /** Prints each line of output behind the name of its process. */
  printsOutput?: boolean;
  /** Called when a process ends without having been stopped through the group. */
  onExit?: (processName: string, exitCode: number | null) => void;
}

function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

/** Long-running child processes, addressed by name and stopped together. */
export class ProcessGroup {
  private readonly children = new Map<string, ChildProcess>();

  constructor(private readonly options: ProcessGroupOptions = {}) {}

  async start(definition: ProcessDefinition): Promise<void> {
    const { name, port } = definition;
    if (port !== undefined) await requireFreePort(port, name);

    const child = spawn(definition.command, definition.args, {
      cwd: definition.cwd,
      env: { ...process.env, ...definition.environment },
      stdio: definition.isInteractive ? 'inherit' : ['ignore', 'pipe', 'pipe'],
    });
    const recentLines = this.captureOutput(name, child);
    await once(child, 'spawn');
    this.children.set(name, child);
    child.once('exit', (exitCode) => {
      if (this.children.delete(name)) this.options.onExit?.(name, exitCode);
    });

    const deadline = Date.now() + START_TIMEOUT_MS;
    while (port !== undefined && !(await isPortListening(port))) {
      if (!isRunning(child) || Date.now() > deadline) {
        throw new Error(`Process "${name}" did not open port ${port}:\n${recentLines.join('\n')}`);
      }
      await delay(POLL_INTERVAL_MS);
    }
  }

  getProcessId(name: string): number {
    const processId = this.children.get(name)?.pid;
    if (processId === undefined) throw new Error(`Process "${name}" is not running.`);
    return processId;
  }

  /** Sends `signal` to the process and its descendants, and waits until they have ended. */
  async stop(name: string, signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    const child = this.children.get(name);
    if (child?.pid === undefined) return;
    this.children.delete(name);
    // Descendants inherit the output pipes, so "close" follows the end of the last one.
    const closed = once(child, 'close');
    killTree(child.pid, signal);
    await closed;
  }

  async stopAll(signal?: NodeJS.Signals): Promise<void> {
    await Promise.all([...this.children.keys()].map((name) => this.stop(name, signal)));
  }

  private captureOutput(name: string, child: ChildProcess): string[] {
    const recentLines: string[] = [];
    for (const stream of [child.stdout, child.stderr]) {
      if (!stream) continue;
      createInterface({ input: stream }).on('line', (line) => {
        recentLines.push(line);
        if (recentLines.length > RETAINED_LINE_COUNT) recentLines.shift();
        if (this.options.printsOutput) process.stdout.write(`[${name}] ${line}\n`);
      });
    }
    return recentLines;
  }
}
