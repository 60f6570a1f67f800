import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useToast } from '@/components/ui/Toast';
import { useLocalWrite } from '@/hooks/localData';
import { reactivatePatient } from '@/lib/patients/commands';

export function InactiveBanner({ patientId }: { patientId: string }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { save, isSaving } = useLocalWrite(reactivatePatient);
  return (
    <Banner tone="neutral" icon="user-x" title={t('patients.inactiveTitle')}>
      <Button
        label={t('patients.reactivate')}
        icon="user-check"
        isBusy={isSaving}
        onPress={() => save(patientId, () => showToast({ message: t('patients.reactivated') }))}
      />
    </Banner>
  );
}
