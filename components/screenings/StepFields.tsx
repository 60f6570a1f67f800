import { Fragment, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { ScreeningDraft } from '@/lib/screenings/drafts';
import type { Evaluation } from '@/lib/screenings/evaluate';
import { groupFieldsIntoRows } from '@/lib/screenings/formInputs';
import { findPreviousReading, type PastValues } from '@/lib/screenings/readings';
import type { Finding, ScreeningInputs, TemplateField } from '@/lib/screenings/types';

import { FindingBanner } from './FindingBanner';
import { IndicatorRows } from './IndicatorRows';
import { ScreeningField, type BlockedAttempt } from './ScreeningField';

/** Three digits beside "mmHg" fit in this width up to 120% text size. A narrower pair is stacked. */
const MIN_FIELD_WIDTH = 144;
const FITTING_FONT_SCALE = 1.2;

interface StepFieldsProps {
  fields: TemplateField[];
  draft: ScreeningDraft;
  evaluation: Evaluation;
  history: PastValues[];
  blockedAttempt: BlockedAttempt | null;
  onChange: (inputs: ScreeningInputs) => void;
  onRefer: (() => void) | undefined;
}

/** One step's fields, each followed by the values and findings that it gives rise to. */
export function StepFields(props: StepFieldsProps): ReactNode {
  const { fields, draft, evaluation, history, blockedAttempt, onChange, onRefer } = props;
  const { fontScale } = useWindowDimensions();
  const flexBasis = MIN_FIELD_WIDTH * Math.max(1, fontScale / FITTING_FONT_SCALE);
  const rows = groupFieldsIntoRows(fields);
  // Where every field is optional, saying so on each one is noise.
  const hasRequiredFields = fields.some((field) => evaluation.requiredKeys.includes(field.key));
  const findLastRow = (finding: Finding) =>
    rows.filter((row) => row.some((field) => finding.fieldKeys.includes(field.key))).at(-1);

  return rows.map((row) => (
    <Fragment key={row[0]?.key}>
      <View className="flex-row flex-wrap gap-3">
        {row.map((field) => (
          <View key={field.key} className="shrink grow" style={{ flexBasis }}>
            <ScreeningField
              field={field}
              input={draft.inputs[field.key]}
              evaluation={evaluation}
              previous={findPreviousReading(field, history, draft.visitDate)}
              isMarkedOptional={hasRequiredFields && !evaluation.requiredKeys.includes(field.key)}
              blockedAttempt={blockedAttempt}
              onChange={(input) => onChange({ ...draft.inputs, [field.key]: input })}
            />
          </View>
        ))}
      </View>
      <IndicatorRows fields={row} indicators={evaluation.indicators} />
      {evaluation.findings
        .filter((finding) => findLastRow(finding) === row)
        .map((finding) => (
          // The level is in the key so that a rise in urgency is announced again.
          <FindingBanner key={`${finding.id}.${finding.level}`} finding={finding} onRefer={onRefer} />
        ))}
    </Fragment>
  ));
}
