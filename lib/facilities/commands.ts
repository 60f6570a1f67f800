import { readRecord } from '@/lib/db/recordStore';
import type { Facility } from '@/lib/records';
import { assertPermitted, runEdit } from '@/lib/sync/edits';
import type { Workspace } from '@/lib/workspace';

export interface FacilityDetails extends Pick<Facility, 'name' | 'type' | 'area' | 'receiverIds'> {
  /** Updates the facility with this ID, or creates it. */
  id?: string;
}

export function saveFacility(workspace: Workspace, details: FacilityDetails): Promise<Facility> {
  const id = details.id ?? workspace.createId();
  return runEdit(workspace, async (editor) => {
    assertPermitted(workspace.user.role === 'admin', 'save a facility');
    const existingFacility = await readRecord(editor.transaction, 'facility', id);
    return editor.saveRecord('facility', { ...details, id, archived: existingFacility?.archived ?? false });
  });
}

export function setFacilityArchived(
  workspace: Workspace,
  facilityId: string,
  archived: boolean,
): Promise<Facility> {
  return runEdit(workspace, async (editor) => {
    assertPermitted(workspace.user.role === 'admin', 'archive a facility');
    const facility = await editor.requireRecord('facility', facilityId);
    return editor.saveRecord('facility', { ...facility, archived });
  });
}
