import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { LanguageRow } from '@/components/settings/LanguageRow';
import { Button } from '@/components/ui/Button';
import { CanvasScreen } from '@/components/ui/CanvasScreen';
import { ListCard } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/Icon';
import { VillageIllustration } from '@/components/ui/Illustration';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';

const BENEFITS = [
  { icon: 'users', labelKey: 'auth.benefitHistory' },
  { icon: 'alert-triangle', labelKey: 'auth.benefitDanger' },
  { icon: 'send', labelKey: 'auth.benefitReferral' },
] as const;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const { t } = useTranslation();
  return (
    <CanvasScreen
      footer={
        <>
          <ListCard>
            <LanguageRow />
          </ListCard>
          <Button
            label={t('common.continue')}
            trailingIcon="arrow-right"
            onPress={() => navigation.navigate('SignIn')}
          />
        </>
      }
    >
      <View className="grow justify-center gap-3 px-2 pt-4">
        <Logo size={76} />
        <Text variant="display" role="heading" className="mt-1">
          {t('auth.welcome')}
        </Text>
        <Text color="text-muted" className="mb-3">
          {t('auth.tagline')}
        </Text>
        {BENEFITS.map(({ icon, labelKey }) => (
          <View key={icon} className="flex-row items-center gap-3">
            <IconCircle name={icon} />
            <Text variant="strong" className="flex-1">
              {t(labelKey)}
            </Text>
          </View>
        ))}
      </View>
      <VillageIllustration />
    </CanvasScreen>
  );
}
