import '../global.css';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './components/toast/ToastHost';
import { ErrorBoundary } from './errors/ErrorBoundary';
import type { Adapters } from './interfaces/Adapters';
import { initializeI18n } from './locales/i18n';
import { loadPreferences } from './preferences/preferences';
import { AccountProvider } from './provider/AccountProvider';
import { AdaptersContext } from './provider/AdaptersContext';
import { RootNavigator } from './routes/RootNavigator';
import { lockPortrait } from './screens/practice/device/orientation';
import { AppTheme } from './theme/AppTheme';
import { loadFonts } from './theme/loadFonts';

void preventAutoHideAsync();

/** The app still starts, with system fonts or default preferences, if either fails to load. */
async function prepareApp(): Promise<void> {
  await Promise.allSettled([loadFonts(), loadPreferences()]);
  await initializeI18n();
}

interface AppProps {
  adapters: Adapters;
  /** Rendered above the screens, inside every provider. */
  children?: ReactNode;
}

export function App({ adapters, children }: AppProps) {
  const [isPrepared, setIsPrepared] = useState(false);

  useEffect(() => {
    lockPortrait();
    void prepareApp().then(() => setIsPrepared(true));
  }, []);

  if (!isPrepared) return null;
  return (
    <AdaptersContext value={adapters}>
      <SafeAreaProvider onLayout={() => void hideAsync()}>
        <AppTheme>
          <ErrorBoundary crashReporter={adapters.crashReporter}>
            <AccountProvider>
              <RootNavigator />
              {children}
            </AccountProvider>
          </ErrorBoundary>
          <ToastHost />
        </AppTheme>
      </SafeAreaProvider>
    </AdaptersContext>
  );
}
