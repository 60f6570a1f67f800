import { ADMIN_ID, buildTask } from '@/test/factories';
import { createTestWorkspace, seedDatabase } from '@/test/workspace';

import { createTask, deleteTask, setTaskStatus, updateTask } from './commands';

describe('task commands', () => {
  it('clear completedAt when a done task is reopened', async () => {
    const workspace = await createTestWorkspace();
    const { id } = await createTask(workspace, buildTask());
    expect(await setTaskStatus(workspace, id, 'done')).toMatchObject({
      completedAt: workspace.clock.now().toISOString(),
    });
    expect(await setTaskStatus(workspace, id, 'pending')).toMatchObject({ completedAt: null });
  });

  it('keep a field whose change is undefined', async () => {
    const workspace = await createTestWorkspace();
    const { id, assigneeId } = await createTask(workspace, buildTask());
    expect(await updateTask(workspace, id, { assigneeId: undefined, title: 'New' })).toMatchObject({
      assigneeId,
      title: 'New',
    });
  });

  it('refuse a CHW who assigns a task to someone else', async () => {
    await expect(
      createTask(await createTestWorkspace(), buildTask({ assigneeId: ADMIN_ID })),
    ).rejects.toMatchObject({ code: 'not_permitted' });
  });

  it("refuse a CHW who deletes someone else's task", async () => {
    const workspace = await createTestWorkspace();
    const task = buildTask({ assigneeId: ADMIN_ID });
    await seedDatabase(workspace.database, { task: [task] });
    await expect(deleteTask(workspace, task.id)).rejects.toMatchObject({ code: 'not_permitted' });
  });

  it('refuse a task that the phone does not hold', async () => {
    await expect(setTaskStatus(await createTestWorkspace(), 'unknown', 'done')).rejects.toMatchObject({
      code: 'record_not_found',
    });
  });
});
