import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { ListCard } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { IconCircle } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { OptionPicker } from '@/components/ui/OptionPicker';
import { useMemberOptions, useMembers } from '@/hooks/members';

interface ReceiversFieldProps {
  value: string[];
  onChange: (receiverIds: string[]) => void;
}

export function ReceiversField({ value: receiverIds, onChange }: ReceiversFieldProps): ReactElement {
  const { t } = useTranslation();
  const members = useMembers().data ?? [];
  const [isPicking, setIsPicking] = useState(false);
  const receivers = members.filter(({ id }) => receiverIds.includes(id));
  const candidates = useMemberOptions(({ id, status }) => status === 'active' && !receiverIds.includes(id));

  return (
    <Field label={t('facilities.receivers')} isOptional hint={t('facilities.receiversHint')}>
      <ListCard>
        {receivers.map(({ id, fullName, role }) => (
          <ListRow
            key={id}
            title={fullName}
            details={[t(`common.role.${role}`)]}
            leading={<Avatar name={fullName} />}
            action={
              <IconButton
                icon="x"
                variant="plain"
                label={t('facilities.removeReceiver', { name: fullName })}
                onPress={() => onChange(receiverIds.filter((receiverId) => receiverId !== id))}
              />
            }
          />
        ))}
        {candidates.length > 0 && (
          <ListRow
            title={t('facilities.addReceiver')}
            leading={<IconCircle name="plus" />}
            onPress={() => setIsPicking(true)}
          />
        )}
      </ListCard>
      <OptionPicker
        isOpen={isPicking}
        title={t('facilities.addReceiver')}
        options={candidates}
        value={null}
        onChange={(id: string) => onChange([...receiverIds, id])}
        onClose={() => setIsPicking(false)}
      />
    </Field>
  );
}
