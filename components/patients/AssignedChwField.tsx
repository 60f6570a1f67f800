import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/ui/FormField';
import { SelectField } from '@/components/ui/SelectField';
import { useAccount } from '@/hooks/account';
import { useMembers } from '@/hooks/members';

import type { PatientFormControl } from './formControl';

/** Offers the active CHWs, and the signed-in admin. */
export function AssignedChwField({ control }: { control: PatientFormControl }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const { data: members = [] } = useMembers();
  const chwOptions = members
    .filter(({ role, status }) => role === 'chw' && status === 'active')
    .map(({ id, fullName, area }) => ({ value: id, label: fullName, description: area ?? undefined }));
  const options = [
    ...chwOptions,
    { value: user.id, label: user.fullName, description: t('common.role.admin') },
  ];
  return (
    <FormField
      control={control}
      name="assignedChwId"
      render={(field) => <SelectField {...field} label={t('patients.assignedChw')} options={options} />}
    />
  );
}
