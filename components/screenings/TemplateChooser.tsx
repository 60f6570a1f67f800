import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { useConfirm } from '@/components/ui/ConfirmDialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconCircle, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { StatusChip } from '@/components/ui/StatusChip';
import { useToday } from '@/hooks/today';
import type { CalendarDate } from '@/lib/dates';
import type { Patient, Screening } from '@/lib/records';
import { getTemplateLabel } from '@/lib/screenings/labels';
import {
  findTemplate,
  findTemplateMismatch,
  suggestTemplateId,
  TEMPLATE_IDS,
} from '@/lib/screenings/templateChoice';
import type { ScreeningTemplate, TemplateId } from '@/lib/screenings/types';

import { VisitDateField } from './VisitDateField';

const TEMPLATE_ICONS: Record<TemplateId, IconName> = {
  general_adult: 'user',
  child_under_5: 'smile',
  maternal: 'heart',
};

interface TemplateChooserProps {
  patient: Patient;
  history: Screening[];
  templates: ScreeningTemplate[];
  onChoose: (template: ScreeningTemplate, visitDate: CalendarDate) => void;
}

export function TemplateChooser({
  patient,
  history,
  templates,
  onChoose,
}: TemplateChooserProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const today = useToday();
  const [chosenDate, setChosenDate] = useState<CalendarDate>();
  const visitDate = chosenDate ?? today;
  const suggestedId = suggestTemplateId(patient, visitDate, history);
  const choices = [suggestedId, ...TEMPLATE_IDS.filter((id) => id !== suggestedId)].flatMap(
    (id) => findTemplate(templates, id) ?? [],
  );

  async function chooseTemplate(template: ScreeningTemplate): Promise<void> {
    const mismatch = findTemplateMismatch(template.id, patient, visitDate, history);
    const isAccepted =
      !mismatch ||
      (await confirm({
        title: t('screenings.mismatch.title'),
        message: t(`screenings.mismatch.${mismatch}`),
        confirmLabel: t('screenings.mismatch.confirm'),
        isDestructive: true,
      }));
    if (isAccepted) onChoose(template, visitDate);
  }

  if (choices.length === 0) {
    return (
      <EmptyState
        icon="download-cloud"
        title={t('screenings.noForms')}
        message={t('screenings.noFormsHint')}
      />
    );
  }
  return (
    <>
      <Section title={t('screenings.chooseForm')}>
        <ListCard>
          {choices.map((template) => (
            <ListRow
              key={template.id}
              title={getTemplateLabel(t, template.id)}
              details={[t(`screenings.templateHints.${template.id}`)]}
              leading={
                <IconCircle
                  name={TEMPLATE_ICONS[template.id]}
                  tone={template.id === suggestedId ? 'solid' : 'primary'}
                />
              }
              status={
                template.id === suggestedId && (
                  <StatusChip tone="primary" icon="check" label={t('screenings.suggested')} />
                )
              }
              onPress={() => chooseTemplate(template)}
            />
          ))}
        </ListCard>
      </Section>
      <VisitDateField patient={patient} value={visitDate} onChange={setChosenDate} />
    </>
  );
}
