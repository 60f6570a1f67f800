import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { TemplateChooser } from '@/components/screenings/TemplateChooser';
import { QueryView } from '@/components/ui/QueryView';
import { StackScreen } from '@/components/ui/StackScreen';
import { useScreeningDraft } from '@/hooks/screeningDraft';
import { usePatientCaption, useScreeningFormData, useTemplates } from '@/hooks/screenings';
import { useUserSession } from '@/hooks/session';
import type { ScreeningFormData } from '@/lib/screenings/queries';
import { findTemplate } from '@/lib/screenings/templateChoice';
import type { ScreeningTemplate } from '@/lib/screenings/types';

import { ScreeningSteps } from './ScreeningSteps';

export function ScreeningFormScreen({ route }: ScreenProps<'ScreeningForm'>): ReactElement {
  const { t } = useTranslation();
  const dataQuery = useScreeningFormData(route.params.patientId, route.params.screeningId);
  const templatesQuery = useTemplates();

  if (dataQuery.data && templatesQuery.data)
    return <ScreeningFlow data={dataQuery.data} templates={templatesQuery.data} />;
  return (
    <StackScreen title={t('screenings.title')}>
      <QueryView<unknown> query={dataQuery.data ? templatesQuery : dataQuery}>{() => null}</QueryView>
    </StackScreen>
  );
}

function ScreeningFlow({
  data,
  templates,
}: {
  data: ScreeningFormData;
  templates: ScreeningTemplate[];
}): ReactElement {
  const { t } = useTranslation();
  const { workspace } = useUserSession();
  const caption = usePatientCaption(data.patient);
  const draftState = useScreeningDraft(data, templates);
  const { draft, changeDraft } = draftState;
  const template = draft && findTemplate(templates, draft.templateId, draft.templateVersion);

  if (draft && template) {
    return (
      <ScreeningSteps {...draftState} draft={draft} data={data} template={template} templates={templates} />
    );
  }
  return (
    <StackScreen title={t('screenings.new')} subtitle={caption}>
      <TemplateChooser
        patient={data.patient}
        history={data.history}
        templates={templates}
        onChoose={({ id, version }, visitDate) =>
          changeDraft({
            screeningId: workspace.createId(),
            templateId: id,
            templateVersion: version,
            visitDate,
            stepIndex: 0,
            inputs: {},
          })
        }
      />
    </StackScreen>
  );
}
