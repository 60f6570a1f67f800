import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { FilterChips } from '@/components/ui/FilterChips';
import { FormField } from '@/components/ui/FormField';
import { NumberField } from '@/components/ui/TextField';
import { useToday } from '@/hooks/today';
import { AGE_UNITS, getEarliestBirthDate } from '@/lib/patients/schema';

import type { PatientFormControl } from './formControl';

export function AgeFields({ control }: { control: PatientFormControl }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const ageUnit = useWatch({ control, name: 'ageUnit' });
  const unitOptions = AGE_UNITS.map((unit) => ({ value: unit, label: t(`patients.ageUnits.${unit}`) }));
  return (
    <View className="gap-1">
      <FormField
        control={control}
        name="ageUnit"
        render={({ value, onChange }) => (
          <Field label={t('patients.age')}>
            <FilterChips isStretched options={unitOptions} value={value} onChange={onChange} />
          </Field>
        )}
      />
      {ageUnit === 'date' ? (
        <FormField
          key={ageUnit}
          control={control}
          name={ageUnit}
          render={(field) => (
            <DateField
              {...field}
              label={t('patients.ageUnits.date')}
              minDate={getEarliestBirthDate(today)}
              maxDate={today}
              startsOnYear
            />
          )}
        />
      ) : (
        <FormField
          key={ageUnit}
          control={control}
          name={ageUnit}
          render={(field) => (
            <NumberField
              {...field}
              label={t(ageUnit === 'years' ? 'patients.ageInYears' : 'patients.ageInMonths')}
              hint={t('patients.ageHint')}
              inputMode="numeric"
            />
          )}
        />
      )}
    </View>
  );
}
