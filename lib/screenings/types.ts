import type { components } from '@/lib/api/schema.generated';
import type { AgeFields } from '@/lib/patients/age';
import type { ScreeningTemplate, ScreeningValues, Sex, Urgency } from '@/lib/records';

export type { ScreeningTemplate, ScreeningValues, Urgency };

type Schemas = components['schemas'];

export type TemplateId = ScreeningTemplate['id'];
export type StepId = ScreeningTemplate['steps'][number];
export type TemplateField = Schemas['TemplateField'];
export type TemplateRule = Schemas['TemplateRule'];
export type Condition = TemplateRule['when'];
export type Comparison = Schemas['Comparison'];
export type FindingLevel = TemplateRule['level'];

/** The part of a patient that the rules read. */
export type ScreenedPatient = AgeFields & { sex: Sex };

/** What the form holds: a number is still the typed text. Null means "could not measure". */
export type InputValue = string | boolean | null;
export type ScreeningInputs = Record<string, InputValue | undefined>;

/** What is stored. An unanswered field is absent. */
export type StoredValue = ScreeningValues[string];

export interface Finding {
  id: string;
  level: FindingLevel;
  /** The fields whose values raised the finding. */
  fieldKeys: string[];
}

export type FieldError =
  | { code: 'required' | 'notANumber' | 'notAnInteger' | 'unitMissing' | 'notBelowSystolic' }
  | { code: 'tooLong'; max: number }
  | { code: 'outOfRange'; min: number; max: number; unit: string }
  | { code: 'wrongUnit'; suggestion: number; unit: string };
