import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/lib/i18n/format';
import type { StepId } from '@/lib/screenings/types';

export function StepProgress({ steps, stepIndex }: { steps: StepId[]; stepIndex: number }): ReactElement {
  const { t } = useTranslation();
  const stepId = steps[stepIndex];
  const progress = t('screenings.stepProgress', { step: stepIndex + 1, total: steps.length });
  return (
    <View className="flex-row items-center gap-3">
      <Text variant="label" role="heading" className="shrink">
        {joinDetails(progress, stepId && t(`screenings.steps.${stepId}`))}
      </Text>
      <View className="min-w-12 flex-1">
        <ProgressBar fraction={(stepIndex + 1) / steps.length} label={progress} />
      </View>
    </View>
  );
}
