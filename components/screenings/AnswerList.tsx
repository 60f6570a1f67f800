import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/hooks/screenings';
import { isUnitField } from '@/lib/screenings/fieldInput';
import { isRedFlag } from '@/lib/screenings/findings';
import type { Indicators } from '@/lib/screenings/indicators';
import { formatFieldValue, getFieldLabel } from '@/lib/screenings/labels';
import type { Finding, ScreeningTemplate, ScreeningValues } from '@/lib/screenings/types';

import { IndicatorRows } from './IndicatorRows';

interface AnswerListProps {
  template: ScreeningTemplate;
  values: ScreeningValues;
  findings: Finding[];
  indicators: Indicators;
}

/** A saved screening's answers, by step. */
export function AnswerList({ template, values, findings, indicators }: AnswerListProps): ReactNode {
  const localizer = useLocalizer();
  const { t } = localizer;
  const flaggedKeys = findings.filter(isRedFlag).flatMap((finding) => finding.fieldKeys);

  return template.steps.map((stepId) => {
    const stepFields = template.fields.filter((field) => field.step === stepId);
    const answeredFields = stepFields.filter(
      (field) => field.key in values && !isUnitField(template, field.key),
    );
    if (answeredFields.length === 0) return null;
    return (
      <Section key={stepId} title={t(`screenings.steps.${stepId}`)}>
        <ListCard>
          {answeredFields.map((field) => (
            <View
              key={field.key}
              accessible
              className="flex-row flex-wrap items-center gap-x-3 px-3.5 py-2.5"
            >
              <Text color="text-muted" className="shrink grow basis-32">
                {getFieldLabel(t, field)}
              </Text>
              <View className="max-w-full flex-row items-center gap-1.5">
                {flaggedKeys.includes(field.key) && <Icon name="alert-triangle" size={16} color="danger" />}
                <Text
                  variant={field.type === 'text' ? 'body' : 'strong'}
                  color={flaggedKeys.includes(field.key) ? 'danger' : 'text'}
                  className="shrink"
                >
                  {formatFieldValue(localizer, field, values)}
                </Text>
              </View>
            </View>
          ))}
        </ListCard>
        <IndicatorRows fields={stepFields} indicators={indicators} />
      </Section>
    );
  });
}
