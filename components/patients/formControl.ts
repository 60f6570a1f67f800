import type { Control } from 'react-hook-form';

import type { PatientFormValues, ValidPatientFormValues } from '@/lib/patients/schema';

export type PatientFormControl = Control<PatientFormValues, unknown, ValidPatientFormValues>;
