import { getSuggestionKey, readDismissals } from './dismissals';
import { SUGGESTION_RULES } from './rules';
import type { RuleContext, Suggestion } from './types';

/** Lists each patient once, for the first rule that matches. Later rules do not run once `limit` is reached. */
export async function listSuggestions(context: RuleContext, limit: number): Promise<Suggestion[]> {
  const dismissals = await readDismissals(context.reader, context.today);
  const suggestionsByPatient = new Map<string, Suggestion>();
  for (const findMatches of SUGGESTION_RULES) {
    for (const suggestion of await findMatches(context)) {
      if (getSuggestionKey(suggestion) in dismissals || suggestionsByPatient.has(suggestion.patientId))
        continue;
      suggestionsByPatient.set(suggestion.patientId, suggestion);
    }
    if (suggestionsByPatient.size >= limit) break;
  }
  return [...suggestionsByPatient.values()].slice(0, limit);
}
