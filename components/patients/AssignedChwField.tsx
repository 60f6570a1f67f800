import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/ui/FormField';
import { SelectField } from '@/components/ui/SelectField';
import { useMemberOptions } from '@/hooks/members';

import type { PatientFormControl } from './formControl';

export function AssignedChwField({ control }: { control: PatientFormControl }): ReactElement {
  const { t } = useTranslation();
  const options = useMemberOptions(({ status }) => status === 'active');
  return (
    <FormField
      control={control}
      name="assignedChwId"
      render={(field) => <SelectField {...field} label={t('patients.assignedChw')} options={options} />}
    />
  );
}
