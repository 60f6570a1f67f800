import { ADMIN_ID, buildFacility } from '@/test/factories';
import { createTestWorkspace } from '@/test/workspace';

import { saveFacility, setFacilityArchived } from './commands';

describe('facility commands', () => {
  it('keep a facility archived through an edit', async () => {
    const workspace = await createTestWorkspace({ user: { id: ADMIN_ID, role: 'admin' } });
    const facility = await saveFacility(workspace, buildFacility());
    await setFacilityArchived(workspace, facility.id, true);
    expect(await saveFacility(workspace, { ...facility, name: 'Renamed' })).toMatchObject({
      name: 'Renamed',
      archived: true,
    });
  });

  it('refuse a CHW', async () => {
    await expect(saveFacility(await createTestWorkspace(), buildFacility())).rejects.toMatchObject({
      code: 'not_permitted',
    });
  });
});
