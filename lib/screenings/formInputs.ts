/** Edits that the form makes to several inputs at once. */
import type { Evaluation } from './evaluate';
import type { InputValue, ScreeningInputs, ScreeningTemplate, TemplateField, TemplateId } from './types';

function isFilled(input: InputValue | undefined): boolean {
  return input !== undefined && input !== '';
}

/** Answers "no" to the unanswered danger signs. A "yes" is never overwritten. */
export function denyDangerSigns(visibleFields: TemplateField[], inputs: ScreeningInputs): ScreeningInputs {
  const answers = visibleFields
    .filter((field) => field.dangerSign)
    .map(({ key }) => [key, inputs[key] ?? false]);
  return { ...inputs, ...Object.fromEntries(answers) };
}

/** The template that the answers lead to, such as Maternal for a pregnant adult. */
export function findContinuation({ visibleFields, values }: Evaluation): TemplateId | undefined {
  return (
    visibleFields.find((field) => field.continueOn && values[field.key] === true)?.continueOn ?? undefined
  );
}

/** Keeps every filled input that `target` has a field for. */
export function carryInputsOver(target: ScreeningTemplate, inputs: ScreeningInputs): ScreeningInputs {
  const keys = target.fields.map((field) => field.key).filter((key) => isFilled(inputs[key]));
  return Object.fromEntries(keys.map((key) => [key, inputs[key]]));
}

/** Groups adjacent fields that share a `row`. */
export function groupFieldsIntoRows(fields: TemplateField[]): TemplateField[][] {
  const rows: TemplateField[][] = [];
  for (const field of fields) {
    const lastRow = rows.at(-1);
    if (field.row && lastRow?.[0]?.row === field.row) lastRow.push(field);
    else rows.push([field]);
  }
  return rows;
}

export function hasInputs(inputs: ScreeningInputs): boolean {
  return Object.values(inputs).some(isFilled);
}
