import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { RedFlagSummary } from '@/components/screenings/RedFlagSummary';
import { ReferralPromptSheet } from '@/components/screenings/ReferralPromptSheet';
import { RestoredDraftBanner } from '@/components/screenings/RestoredDraftBanner';
import type { BlockedAttempt } from '@/components/screenings/ScreeningField';
import { StepActions } from '@/components/screenings/StepActions';
import { StepFields } from '@/components/screenings/StepFields';
import { StepProgress } from '@/components/screenings/StepProgress';
import { VisitDateField } from '@/components/screenings/VisitDateField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/Toast';
import { useBackButton } from '@/components/ui/useBackButton';
import { useLocalWrite } from '@/hooks/localData';
import { useScreeningChecks } from '@/hooks/screeningChecks';
import type { DraftState } from '@/hooks/screeningDraft';
import { usePatientCaption } from '@/hooks/screenings';
import type { ScreeningDraft } from '@/lib/screenings/drafts';
import { evaluateScreening } from '@/lib/screenings/evaluate';
import { carryInputsOver, denyDangerSigns, findContinuation, hasInputs } from '@/lib/screenings/formInputs';
import { getTemplateLabel } from '@/lib/screenings/labels';
import type { ScreeningFormData } from '@/lib/screenings/queries';
import { needsReferral } from '@/lib/screenings/redFlagReferrals';
import { submitScreening } from '@/lib/screenings/submit';
import { findAgeMismatch, findTemplate } from '@/lib/screenings/templateChoice';
import type { ScreeningTemplate, TemplateField } from '@/lib/screenings/types';

interface ScreeningStepsProps extends DraftState {
  draft: ScreeningDraft;
  data: ScreeningFormData;
  template: ScreeningTemplate;
  templates: ScreeningTemplate[];
}

/** The one renderer of every template. */
export function ScreeningSteps(props: ScreeningStepsProps): ReactElement {
  const { draft, data, template, templates, isRestored, isStored, changeDraft, discardDraft } = props;
  const { patient, original, history, followingReferrals } = data;
  const { stepIndex, inputs, visitDate } = draft;
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'ScreeningForm'>['navigation']>();
  const showToast = useToast();
  const caption = usePatientCaption(patient, visitDate);
  const { save, isSaving } = useLocalWrite(submitScreening);
  const [blockedAttempt, setBlockedAttempt] = useState<BlockedAttempt | null>(null);
  const [isSaved, setIsSaved] = useState(false);

  const evaluation = evaluateScreening({ template, patient, visitDate }, inputs);
  const findBlockingField = useScreeningChecks(evaluation, history, visitDate);
  const stepFields = evaluation.visibleFields.filter((field) => field.step === template.steps[stepIndex]);
  const isLastStep = stepIndex === template.steps.length - 1;
  const isReferralNeeded = needsReferral(evaluation, followingReferrals);
  const continuationId = findContinuation(evaluation);
  const nextTemplate = continuationId && findTemplate(templates, continuationId);
  // The visit date or the patient's age can change after the template was chosen.
  const ageMismatch = findAgeMismatch(template.id, patient, visitDate);

  function showStep(newIndex: number, blockingField?: TemplateField): void {
    if (newIndex !== stepIndex) Keyboard.dismiss();
    setBlockedAttempt(blockingField ? { fieldKey: blockingField.key } : null);
    changeDraft({ ...draft, stepIndex: newIndex });
  }

  function goBack(): void {
    if (stepIndex > 0) return showStep(stepIndex - 1);
    if (!hasInputs(inputs) && !original) return discardDraft();
    if (isStored) showToast({ message: t('screenings.draftKept') });
    navigation.goBack();
  }

  async function goToNextStep(): Promise<void> {
    const blockingField = await findBlockingField(stepFields);
    showStep(blockingField ? stepIndex : stepIndex + 1, blockingField);
  }

  async function saveForm(onSaved: () => void): Promise<void> {
    const blockingField = await findBlockingField(evaluation.visibleFields);
    if (blockingField) return showStep(template.steps.indexOf(blockingField.step), blockingField);
    if (evaluation.isEmpty) return showToast({ message: t('screenings.errors.empty'), isError: true });
    save({ patientId: patient.id, original, draft, evaluation }, onSaved);
  }

  function finishForm(): void {
    if (isReferralNeeded) return setIsSaved(true);
    showToast({ message: t('screenings.saved') });
    navigation.goBack();
  }

  function openReferralForm(): void {
    navigation.replace('ReferralForm', { patientId: patient.id, screeningId: draft.screeningId });
  }

  function continueOnTemplate(target: ScreeningTemplate): void {
    setBlockedAttempt(null);
    const carriedInputs = carryInputsOver(target, inputs);
    changeDraft({
      ...draft,
      templateId: target.id,
      templateVersion: target.version,
      stepIndex: 0,
      inputs: carriedInputs,
    });
  }

  const isFocused = useIsFocused();
  useBackButton(() => {
    if (!isSaving) goBack();
  }, isFocused && !isSaved);

  const actions = nextTemplate ? (
    <>
      <Text variant="secondary">{t('screenings.continueOnMaternalHint')}</Text>
      <Button
        label={t('screenings.continueOnMaternal')}
        trailingIcon="arrow-right"
        onPress={() => continueOnTemplate(nextTemplate)}
      />
    </>
  ) : (
    <StepActions
      fields={stepFields}
      inputs={inputs}
      isLastStep={isLastStep}
      canSaveEarly={
        stepIndex > 0 &&
        !evaluation.isEmpty &&
        evaluation.requiredKeys.every((key) => !evaluation.errors[key])
      }
      isSaving={isSaving}
      onDenyDangerSigns={() => changeDraft({ ...draft, inputs: denyDangerSigns(stepFields, inputs) })}
      onNext={goToNextStep}
      onSave={() => saveForm(finishForm)}
    />
  );

  return (
    <StackScreen
      title={getTemplateLabel(t, template.id)}
      subtitle={caption}
      onBack={goBack}
      scrollKey={`${template.id}.${stepIndex}`}
      footer={
        <>
          <RedFlagSummary evaluation={evaluation} />
          {actions}
        </>
      }
    >
      <StepProgress steps={template.steps} stepIndex={stepIndex} />
      {isRestored && <RestoredDraftBanner visitDate={visitDate} onDiscard={discardDraft} />}
      <StepFields
        fields={stepFields}
        draft={draft}
        evaluation={evaluation}
        history={history}
        blockedAttempt={blockedAttempt}
        onChange={(newInputs) => changeDraft({ ...draft, inputs: newInputs })}
        onRefer={isReferralNeeded && !nextTemplate ? () => saveForm(openReferralForm) : undefined}
      />
      {ageMismatch && (
        <Banner
          tone="warning"
          title={t('screenings.mismatch.title')}
          message={t(`screenings.mismatch.${ageMismatch}`)}
        />
      )}
      {isLastStep && (
        <VisitDateField
          patient={patient}
          value={visitDate}
          onChange={(date) => changeDraft({ ...draft, visitDate: date })}
        />
      )}
      {isSaved && evaluation.urgency && (
        <ReferralPromptSheet
          template={template}
          evaluation={evaluation}
          urgency={evaluation.urgency}
          onRefer={openReferralForm}
          onClose={navigation.goBack}
        />
      )}
    </StackScreen>
  );
}
