import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useLocalQuery, useLocalWrite } from '@/hooks/localData';
import { useHasPin } from '@/hooks/pin';
import { readLocalValue, writeLocalValue } from '@/lib/db/localValues';

const DISMISSAL_KEY = 'pinOfferDismissed';

export function PinOffer(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPin = useHasPin();
  const dismissal = useLocalQuery([DISMISSAL_KEY], (database) =>
    readLocalValue<boolean>(database, DISMISSAL_KEY),
  );
  const dismiss = useLocalWrite(({ database }) => writeLocalValue(database, DISMISSAL_KEY, true));

  if (hasPin || dismissal.data !== null) return null;
  return (
    <ListCard>
      <ListRow
        title={t('lock.offer')}
        leading={<IconCircle name="lock" tone="info" />}
        action={<IconButton icon="x" label={t('common.notNow')} variant="plain" onPress={dismiss.save} />}
        onPress={() => navigation.navigate('Pin')}
      />
    </ListCard>
  );
}
