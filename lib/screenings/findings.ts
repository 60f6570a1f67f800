import type { Screening } from '@/lib/records';

import { matchesCondition, type Facts } from './conditions';
import type { Finding, FindingLevel, TemplateRule, Urgency } from './types';

const LEVEL_RANKS: Record<FindingLevel, number> = { advisory: 0, routine: 1, urgent: 2, emergency: 3 };

export type RedFlag = Finding & { level: Urgency };

export function isRedFlag(finding: Finding): finding is RedFlag {
  return finding.level !== 'advisory';
}

/**
 * Returns one finding per id, the most urgent first.
 * Rules run in order, and a later rule can read an earlier result as the fact `finding.<id>`.
 */
export function evaluateRules(rules: TemplateRule[], initialFacts: Facts): Finding[] {
  const facts = { ...initialFacts };
  const findings = new Map<string, Finding>();
  for (const rule of rules) {
    if (!matchesCondition(rule.when, facts)) continue;
    const finding = findings.get(rule.finding) ?? { id: rule.finding, level: rule.level, fieldKeys: [] };
    if (LEVEL_RANKS[rule.level] > LEVEL_RANKS[finding.level]) finding.level = rule.level;
    if (!finding.fieldKeys.includes(rule.field)) finding.fieldKeys.push(rule.field);
    findings.set(finding.id, finding);
    facts[`finding.${finding.id}`] = true;
  }
  return [...findings.values()].sort((first, second) => LEVEL_RANKS[second.level] - LEVEL_RANKS[first.level]);
}

export function isAtLeastAsUrgent(level: FindingLevel, other: FindingLevel): boolean {
  return LEVEL_RANKS[level] >= LEVEL_RANKS[other];
}

/** Adds the stored red flags that `findings` lacks, as after a correction of the patient's age. */
export function addRecordedFlags(
  findings: Finding[],
  screening: Pick<Screening, 'redFlags' | 'urgency'>,
): Finding[] {
  const recordedOnly = screening.redFlags
    .filter((id) => !findings.some((finding) => finding.id === id))
    .map((id): Finding => ({ id, level: screening.urgency ?? 'urgent', fieldKeys: [] }));
  return [...recordedOnly, ...findings];
}
