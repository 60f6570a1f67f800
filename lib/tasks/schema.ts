import type { TFunction } from 'i18next';
import { object, string, type ObjectSchema } from 'yup';

import type { CalendarDate } from '@/lib/dates';
import { TASK_TYPES, type TaskType } from '@/lib/records';
import { createOptionalTextSchema } from '@/lib/validation';

const MAX_TITLE_LENGTH = 120;
const MAX_NOTES_LENGTH = 500;

export interface TaskFormValues {
  type: TaskType;
  title: string;
  dueDate: CalendarDate;
  patientId: string | null;
  assigneeId: string;
  notes: string;
}

/** Visits and follow-ups have a default title. */
export function isTitleRequired(type: TaskType): boolean {
  return type === 'other';
}

export function createTaskSchema(t: TFunction): ObjectSchema<TaskFormValues> {
  return object({
    type: string().oneOf(TASK_TYPES).required(),
    title: createOptionalTextSchema(t, MAX_TITLE_LENGTH).when('type', {
      is: isTitleRequired,
      then: (schema) => schema.required(t('validation.required')),
    }),
    dueDate: string().required(t('validation.required')),
    patientId: string().defined().nullable(),
    assigneeId: string().required(t('validation.choose')),
    notes: createOptionalTextSchema(t, MAX_NOTES_LENGTH),
  });
}
