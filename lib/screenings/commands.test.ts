import { ADMIN_ID, buildScreening } from '@/test/factories';
import { createTestWorkspace, seedDatabase } from '@/test/workspace';

import { correctScreening, markScreeningEnteredInError, saveScreening } from './commands';

describe('screening commands', () => {
  it('keep the time of a back-dated visit through a correction', async () => {
    const workspace = await createTestWorkspace();
    const { id, performedAt } = await saveScreening(
      workspace,
      buildScreening({ performedAt: '2026-01-02T08:00:00.000Z' }),
    );
    const correction = { values: { weightKg: 70 }, bmi: null, redFlags: [], urgency: null };
    expect(await correctScreening(workspace, id, correction)).toMatchObject({ ...correction, performedAt });
  });

  it('keep the values of a screening that is marked as entered in error', async () => {
    const workspace = await createTestWorkspace();
    const { id, values } = await saveScreening(workspace, buildScreening());
    expect(await markScreeningEnteredInError(workspace, id)).toMatchObject({ enteredInError: true, values });
  });

  it("refuse a CHW who corrects someone else's screening", async () => {
    const workspace = await createTestWorkspace();
    const screening = buildScreening({ performedBy: ADMIN_ID });
    await seedDatabase(workspace.database, { screening: [screening] });
    await expect(markScreeningEnteredInError(workspace, screening.id)).rejects.toMatchObject({
      code: 'not_permitted',
    });
  });
});
