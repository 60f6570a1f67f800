import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/Toast';
import type { Screening } from '@/lib/records';
import { removeDraft, writeDraft, type ScreeningDraft } from '@/lib/screenings/drafts';
import { convertValuesToInputs } from '@/lib/screenings/evaluate';
import { hasInputs } from '@/lib/screenings/formInputs';
import type { ScreeningFormData } from '@/lib/screenings/queries';
import { findTemplate } from '@/lib/screenings/templateChoice';
import type { ScreeningTemplate } from '@/lib/screenings/types';
import { getVisitDate } from '@/lib/screenings/visitDate';

import { useFormat } from './format';
import { useUserSession } from './session';

export interface DraftState {
  /** Null until a template is chosen. */
  draft: ScreeningDraft | null;
  /** Whether the form opened on answers from an earlier attempt. */
  isRestored: boolean;
  /** Whether the phone holds a copy of the form. */
  isStored: boolean;
  changeDraft(draft: ScreeningDraft): void;
  discardDraft(): void;
}

/** The form's state, stored on every change so that it survives the app being killed. */
export function useScreeningDraft(data: ScreeningFormData, templates: ScreeningTemplate[]): DraftState {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { database } = useUserSession().workspace;
  const showToast = useToast();
  const ownerId = data.original?.id ?? data.patient.id;

  function createCorrectionDraft(original: Screening | null): ScreeningDraft | null {
    const template = original && findTemplate(templates, original.templateId, original.templateVersion);
    if (!template) return null;
    // A group separator would be read back as a decimal separator.
    const formatInput = (value: number) => (Number.isInteger(value) ? String(value) : formatNumber(value));
    return {
      screeningId: original.id,
      templateId: template.id,
      templateVersion: template.version,
      visitDate: getVisitDate(original),
      stepIndex: 0,
      inputs: convertValuesToInputs(template, original.values, formatInput),
    };
  }

  const [state, setState] = useState(() => ({
    draft: data.draft ?? createCorrectionDraft(data.original),
    isRestored: data.draft !== null,
    isStored: data.draft !== null,
  }));
  const reportFailure = () => showToast({ message: t('screenings.draftFailed'), isError: true });

  return {
    ...state,
    changeDraft(draft) {
      const isEdited = draft.inputs !== state.draft?.inputs || draft.visitDate !== state.draft.visitDate;
      const isStored = hasInputs(draft.inputs) && (state.isStored || isEdited);
      setState({ ...state, draft, isStored });
      if (isStored) writeDraft(database, ownerId, draft).catch(reportFailure);
      else if (state.isStored) removeDraft(database, ownerId).catch(reportFailure);
    },
    discardDraft() {
      setState({ draft: createCorrectionDraft(data.original), isRestored: false, isStored: false });
      removeDraft(database, ownerId).catch(reportFailure);
    },
  };
}
