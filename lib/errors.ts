export type RuleCode =
  | 'record_not_found'
  | 'not_permitted'
  | 'consent_required'
  | 'patient_has_records'
  | 'invalid_transition'
  | 'note_required';

/** A writer refused a change and wrote nothing. */
export class RuleViolationError extends Error {
  override name = 'RuleViolationError';
  readonly code: RuleCode;

  constructor(code: RuleCode, message: string) {
    super(message);
    this.code = code;
  }
}
