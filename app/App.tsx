import './global.css';

import { onlineManager } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { FONT_SOURCES } from '@/components/ui/fonts';
import { useLanguage } from '@/hooks/language';
import { ServicesContext } from '@/hooks/services';
import { createI18n } from '@/lib/i18n/createI18n';
import type { Services } from '@/lib/services/services';
import { COLORS } from '@/lib/theme';
import { createStore } from '@/store/createStore';
import { useAppSelector } from '@/store/hooks';

import { CrashScreen } from './CrashScreen';
import { createAuthLinking } from './navigation/linking';
import { SignedOutNavigator } from './navigation/SignedOutNavigator';
import { SignedInRoot } from './SignedInRoot';

const ROOT_STYLE = { flex: 1, backgroundColor: COLORS.background };

export function App({ services }: { services: Services }): ReactNode {
  const [{ store, persistor }] = useState(() => createStore(services.secureStorage));
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);

  useEffect(() => {
    onlineManager.setEventListener(services.network.subscribe);
    services.sharing.removeSharedFiles();
  }, [services]);

  if (!areFontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView style={ROOT_STYLE}>
      <StatusBar style="dark" />
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <PersistGate persistor={persistor}>
                <Root />
              </PersistGate>
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Root(): ReactElement {
  const language = useLanguage();
  const i18n = useMemo(() => createI18n(language), [language]);
  const account = useAppSelector((state) => state.session.account);
  const [sessionMutex] = useState(() => new Mutex());
  const [authLinking] = useState(createAuthLinking);

  return (
    <I18nextProvider i18n={i18n}>
      <ErrorBoundary FallbackComponent={CrashScreen}>
        {account ? (
          // The key gives each user, and each role, new queries, screens and a new sync engine.
          <SignedInRoot
            key={`${account.user.id} ${account.user.role}`}
            account={account}
            mutex={sessionMutex}
          />
        ) : (
          <SignedOutNavigator linking={authLinking} />
        )}
      </ErrorBoundary>
    </I18nextProvider>
  );
}
