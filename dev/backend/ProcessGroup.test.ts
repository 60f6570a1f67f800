import { ROOT_DIRECTORY } from './paths';
import { findFreePort, isPortListening } from './ports';
import { ProcessGroup } from './ProcessGroup';

function defineNodeProcess(name: string, script: string, port?: number) {
  return { name, command: process.execPath, args: ['--eval', script], cwd: ROOT_DIRECTORY, port };
}

function createListenScript(port: number) {
  return `require('net').createServer().listen(${port}, '127.0.0.1')`;
}

const processes = new ProcessGroup();

afterEach(() => processes.stopAll());

test('start resolves once the port accepts connections', async () => {
  const port = await findFreePort();

  await processes.start(defineNodeProcess('server', createListenScript(port), port));

  expect(await isPortListening(port)).toBe(true);
});

test('start names the port when it is in use', async () => {
  const port = await findFreePort();
  await processes.start(defineNodeProcess('first', createListenScript(port), port));

  await expect(processes.start(defineNodeProcess('second', '', port))).rejects.toThrow(
    `Port ${port} (second) is in use.`,
  );
});

test('start reports the output of a process that exits before it listens', async () => {
  const definition = defineNodeProcess('server', 'console.error("missing setting")', await findFreePort());

  await expect(processes.start(definition)).rejects.toThrow('missing setting');
});

test('stop also ends the descendants of a process', async () => {
  const port = await findFreePort();
  const childArgs = JSON.stringify(['--eval', createListenScript(port)]);
  const script = `require('child_process').spawn(process.execPath, ${childArgs}, { stdio: 'inherit' })`;
  await processes.start(defineNodeProcess('parent', script, port));

  await processes.stop('parent');

  expect(await isPortListening(port)).toBe(false);
});

test('onExit receives the exit code of a process that ends by itself', async () => {
  const exit = new Promise((resolve) => {
    const group = new ProcessGroup({ onExit: (name, exitCode) => resolve({ name, exitCode }) });
    void group.start(defineNodeProcess('job', 'process.exit(3)'));
  });

  expect(await exit).toEqual({ name: 'job', exitCode: 3 });
});
