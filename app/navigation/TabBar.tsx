import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import type { TabParamList } from './routes';

const TABS = {
  Today: { icon: 'sun', labelKey: 'navigation.today' },
  Patients: { icon: 'users', labelKey: 'navigation.patients' },
  Referrals: { icon: 'send', labelKey: 'navigation.referrals' },
  Dashboard: { icon: 'bar-chart-2', labelKey: 'navigation.dashboard' },
  Chws: { icon: 'users', labelKey: 'navigation.chws' },
  Activity: { icon: 'activity', labelKey: 'navigation.activity' },
  More: { icon: 'menu', labelKey: 'navigation.more' },
} as const satisfies Record<keyof TabParamList, { icon: IconName; labelKey: string }>;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="tablist" className="flex-row bg-primary-strong px-1" style={{ paddingBottom: insets.bottom }}>
      {state.routes.map((route, index) => {
        const { icon, labelKey } = TABS[route.name as keyof TabParamList];
        const isSelected = index === state.index;
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            className="min-w-14 shrink grow items-center gap-1 px-0.5 pb-2.5 pt-2 active:opacity-70"
          >
            <View
              className={clsx(
                'h-8 w-14 items-center justify-center rounded-full',
                isSelected ? 'bg-border' : 'bg-primary-strong',
              )}
            >
              <Icon name={icon} color={isSelected ? 'primary-strong' : 'border'} />
            </View>
            <Text
              variant="caption"
              color={isSelected ? 'surface' : 'border'}
              maxFontSizeMultiplier={1.3}
              className="text-center"
            >
              {t(labelKey)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
