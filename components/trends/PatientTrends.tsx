import type { ReactNode } from 'react';

import type { Patient } from '@/lib/records';

export function PatientTrends(_props: { patient: Patient }): ReactNode {
  return null;
}
