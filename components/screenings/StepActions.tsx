import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { ScreeningInputs, TemplateField } from '@/lib/screenings/types';

interface StepActionsProps {
  fields: TemplateField[];
  inputs: ScreeningInputs;
  isLastStep: boolean;
  /** Whether the form can be saved without its remaining steps. */
  canSaveEarly: boolean;
  isSaving: boolean;
  onDenyDangerSigns: () => void;
  onNext: () => void;
  onSave: () => void;
}

export function StepActions(props: StepActionsProps): ReactElement {
  const { fields, inputs, isLastStep, canSaveEarly, isSaving, onDenyDangerSigns, onNext, onSave } = props;
  const { t } = useTranslation();
  if (isLastStep) return <Button icon="check" label={t('common.save')} isBusy={isSaving} onPress={onSave} />;

  const signAnswers = fields.filter((field) => field.dangerSign).map((field) => inputs[field.key]);
  return (
    <View className="flex-row flex-wrap gap-2">
      {signAnswers.includes(undefined) && (
        <Button
          variant="secondary"
          className="max-w-full grow"
          label={t(signAnswers.includes(true) ? 'screenings.noneOfTheRest' : 'screenings.noneOfThese')}
          onPress={onDenyDangerSigns}
        />
      )}
      {canSaveEarly && (
        <Button
          variant="secondary"
          className="max-w-full grow"
          label={t('common.save')}
          isBusy={isSaving}
          onPress={onSave}
        />
      )}
      <Button
        className="max-w-full grow"
        trailingIcon="arrow-right"
        label={t('common.next')}
        onPress={onNext}
      />
    </View>
  );
}
