import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ConfirmProvider } from '@/components/ui/ConfirmDialog';
import { ToastProvider } from '@/components/ui/Toast';
import { COLORS } from '@/lib/theme';

import type { RootParamList, ScreenProps } from './routes';

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: COLORS.background } };

const Stack = createNativeStackNavigator<RootParamList>();

type RouteName = keyof RootParamList;

interface NavigationRootProps {
  screens: { [Name in RouteName]?: ComponentType<ScreenProps<Name>> };
  initialRouteName: RouteName;
  linking?: LinkingOptions<RootParamList>;
}

export function NavigationRoot({ screens, initialRouteName, linking }: NavigationRootProps): ReactElement {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <NavigationContainer theme={THEME} linking={linking} documentTitle={{ enabled: false }}>
      <ConfirmProvider>
        <ToastProvider>
          <BottomSheetModalProvider>
            <Stack.Navigator
              initialRouteName={initialRouteName}
              screenOptions={{ headerShown: false, animation }}
            >
              {Object.entries(screens).map(([name, component]) => (
                <Stack.Screen key={name} name={name as RouteName} component={component as ComponentType} />
              ))}
            </Stack.Navigator>
          </BottomSheetModalProvider>
        </ToastProvider>
      </ConfirmProvider>
    </NavigationContainer>
  );
}
