import { buildPatient, buildScreening } from '@/test/factories';
import { ADULT_TEMPLATE } from '@/test/templates';
import { createTestWorkspace, seedDatabase } from '@/test/workspace';

import { readDraft, writeDraft, type ScreeningDraft } from './drafts';
import { evaluateScreening } from './evaluate';
import { readScreeningFormData } from './queries';
import { submitScreening } from './submit';
import { getVisitDate } from './visitDate';

const patient = buildPatient();
const original = buildScreening({ patientId: patient.id });

async function setUpForm(overrides: Partial<ScreeningDraft> = {}) {
  const workspace = await createTestWorkspace();
  await seedDatabase(workspace.database, { patient: [patient], screening: [original] });
  const draft: ScreeningDraft = {
    screeningId: workspace.createId(),
    templateId: 'general_adult',
    templateVersion: 1,
    visitDate: '2026-01-12',
    stepIndex: 0,
    inputs: { systolicBp: '170' },
    ...overrides,
  };
  await writeDraft(workspace.database, patient.id, draft);
  const evaluation = evaluateScreening(
    { template: ADULT_TEMPLATE, patient, visitDate: draft.visitDate },
    draft.inputs,
  );
  return { workspace, submission: { patientId: patient.id, original: null, draft, evaluation } };
}

test("today's visit is stored at the current time", async () => {
  const { workspace, submission } = await setUpForm();
  expect((await submitScreening(workspace, submission)).performedAt).toBe(
    workspace.clock.now().toISOString(),
  );
});

test('a back-dated visit is stored on its date', async () => {
  const { workspace, submission } = await setUpForm({ visitDate: '2026-01-08' });
  expect(getVisitDate(await submitScreening(workspace, submission))).toBe('2026-01-08');
});

test('saving removes the draft', async () => {
  const { workspace, submission } = await setUpForm();
  await submitScreening(workspace, submission);
  expect(await readDraft(workspace.database, patient.id)).toBeNull();
});

test('a correction recomputes the red flags and keeps the time', async () => {
  const { workspace, submission } = await setUpForm({ visitDate: getVisitDate(original) });
  expect(await submitScreening(workspace, { ...submission, original })).toMatchObject({
    id: original.id,
    redFlags: ['veryHighBloodPressure'],
    performedAt: original.performedAt,
  });
});

test('a draft whose screening was saved is not restored', async () => {
  const { workspace } = await setUpForm({ screeningId: original.id });
  expect((await readScreeningFormData(workspace.database, patient.id))?.draft).toBeNull();
});
