import {useEffect, useState, type ReactElement} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import AccountProvider from './src/components/app/AccountProvider';
import ErrorBoundary from './src/components/app/ErrorBoundary';
import FeedbackProvider from './src/components/app/FeedbackProvider';
import SessionProvider from './src/components/app/SessionProvider';
import {PlatformContext} from './src/hooks/core/usePlatform';
import {i18n} from './src/locales/i18n';
import AppNavigation from './src/navigation/AppNavigation';
import {usePendingLink} from './src/navigation/usePendingLink';
import type {Platform} from './src/platform/types';
import {monitorConnectivity} from './src/services/core/connectivity';
import {readLanguage} from './src/services/settings/language';
import {colors} from './src/styles/tokens';

export default function App({platform}: {platform: Platform}): ReactElement {
  const [isLanguageLoaded, setIsLanguageLoaded] = useState(false);
  const pendingLink = usePendingLink();

  useEffect(() => monitorConnectivity(platform), [platform]);
  useEffect(() => {
    readLanguage(platform)
      .then(language => i18n.changeLanguage(language))
      .catch(platform.crashReporter.reportError)
      .finally(() => setIsLanguageLoaded(true));
  }, [platform]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PlatformContext value={platform}>
          <ErrorBoundary crashReporter={platform.crashReporter}>
            <FeedbackProvider>
              <SessionProvider>
                {isLanguageLoaded && (
                  <AccountProvider>
                    <AppNavigation pendingLink={pendingLink} />
                  </AccountProvider>
                )}
              </SessionProvider>
            </FeedbackProvider>
          </ErrorBoundary>
        </PlatformContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.canvas},
});
