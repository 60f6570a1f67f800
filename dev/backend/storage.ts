import { execFile, type ExecFileException } from 'node:child_process';
import { existsSync } from 'node:fs';
import { promisify } from 'node:util';

import { PYTHON_PATH, SERVER_DIRECTORY } from './paths';
import type { Environment } from './ProcessGroup';
import { SetupError } from './SetupError';

const SETUP_ERROR_EXIT_CODE = 78;

async function runStorageCommand(command: string, environment: Environment): Promise<string> {
  if (!existsSync(PYTHON_PATH)) {
    throw new SetupError("The server's packages are not installed. Run: poetry -C server install");
  }
  try {
    const { stdout } = await promisify(execFile)(PYTHON_PATH, ['-m', 'hodi_dev.storage', command], {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, ...environment },
    });
    return stdout;
  } catch (error) {
    const { code, stderr } = error as ExecFileException;
    throw code === SETUP_ERROR_EXIT_CODE ? new SetupError(stderr?.trim()) : error;
  }
}

/** Creates the database if it is missing, and migrates it. `isEmpty` means that it has no organization. */
export async function prepareStorage(environment: Environment): Promise<{ isEmpty: boolean }> {
  return JSON.parse(await runStorageCommand('prepare', environment));
}

/** Drops the database and the Redis keys that `environment` names. */
export async function dropStorage(environment: Environment): Promise<void> {
  await runStorageCommand('drop', environment);
}
