import type { BackendPorts } from './environment';
import { getNodeBinaryPath, PYTHON_PATH, ROOT_DIRECTORY, SERVER_DIRECTORY } from './paths';
import { LOOPBACK_HOST } from './ports';
import type { Environment, ProcessDefinition } from './ProcessGroup';

function definePythonProcess(
  name: string,
  moduleCommand: string,
  environment: Environment,
): ProcessDefinition {
  const args = ['-m', ...moduleCommand.split(' ')];
  return { name, command: PYTHON_PATH, args, cwd: SERVER_DIRECTORY, environment };
}

/**
 * The API on gunicorn, as in production. WEB_CONCURRENCY sets the number of worker processes.
 * With its default keep-alive of 2 s, gunicorn can close a connection just as a client reuses it.
 */
export function defineApi(environment: Environment, port: number): ProcessDefinition {
  const command = `gunicorn --no-control-socket --preload --threads 4 --keep-alive 600 --bind ${LOOPBACK_HOST}:${port} hodi_dev.api:create_dev_app()`;
  return { ...definePythonProcess('api', command, environment), port };
}

/** The API on Flask's development server, which restarts when a source file changes. */
export function defineReloadingApi(environment: Environment, port: number, host: string): ProcessDefinition {
  const command = `flask --app hodi_dev.api:create_dev_app run --reload --host ${host} --port ${port}`;
  return { ...definePythonProcess('api', command, environment), port };
}

/** The API with a settable clock, for loading the demo data. */
export function defineReplayApi(environment: Environment, port: number): ProcessDefinition {
  const command = `flask --app hodi_dev.replay:create_replay_app run --host ${LOOPBACK_HOST} --port ${port}`;
  return { ...definePythonProcess('replay', command, environment), port };
}

export function defineWorker(environment: Environment): ProcessDefinition {
  const command =
    'celery --quiet --app hodi.jobs.worker worker --pool threads --concurrency 2 --loglevel WARNING';
  return definePythonProcess('worker', command, environment);
}

/** Queues the periodic jobs. It keeps its state in a file in the server directory, so run only one. */
export function defineScheduler(environment: Environment): ProcessDefinition {
  return definePythonProcess('scheduler', 'celery --quiet --app hodi.jobs.worker beat', environment);
}

export function defineLiveServer(environment: Environment, port: number, host: string): ProcessDefinition {
  const command = `gunicorn --no-control-socket --worker-class gevent --graceful-timeout 1 --bind ${host}:${port} hodi.live.wsgi:app`;
  return { ...definePythonProcess('live', command, environment), port };
}

export function defineMailSink({ smtp, inbox }: BackendPorts): ProcessDefinition {
  const options = `--silent --ip ${LOOPBACK_HOST} --smtp ${smtp} --web-ip ${LOOPBACK_HOST} --web ${inbox}`;
  return {
    name: 'mail',
    command: getNodeBinaryPath('maildev'),
    args: options.split(' '),
    cwd: ROOT_DIRECTORY,
    port: inbox,
  };
}
