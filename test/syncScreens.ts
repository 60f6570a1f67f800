import { registerPatient } from '@/lib/patients/commands';
import { buildPatientDetails } from '@/test/factories';
import { withChwWorkspace } from '@/test/phoneRecords';
import { openTab, press, renderApp } from '@/test/renderApp';

export async function renderWithUnsentPatients(givenNames = ['Amina']) {
  const app = await renderApp();
  await app.setOnline(false);
  await app.restart(() =>
    withChwWorkspace(app.services, async (workspace) => {
      for (const givenName of givenNames)
        await registerPatient(workspace, buildPatientDetails({ givenName }));
    }),
  );
  return app;
}

export async function openSyncScreen() {
  await openTab('More');
  await press(/^Sync ./);
}
