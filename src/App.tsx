import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { PresentationProvider } from './contexts/PresentationProvider';
import { createQueryClient } from './hooks/createQueryClient';
import { useLaunch } from './hooks/session/useLaunch';
import { SessionRoot } from './navigation/SessionRoot';
import type { PlatformServices } from './platform/PlatformServices';
import { CrashScreen } from './screens/shared/ErrorBoundary';
import { FONT_SOURCES } from './theme/fonts';

interface AppProps {
  platformServices: PlatformServices;
  /** Called once there is a screen to show. */
  onReady?: () => void;
}

export function App(props: AppProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {/* The header is dark in both themes. */}
      <StatusBar style="light" />
      <QueryClientProvider client={queryClient}>
        <LaunchGate {...props} />
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}

/** Renders nothing until the fonts and the profiles are ready. */
function LaunchGate({ platformServices, onReady }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const launch = useLaunch(platformServices);
  const isReady = !launch.isPending && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);

  if (!isReady) return null;
  if (launch.data) return <SessionRoot session={launch.data} />;
  return (
    <PresentationProvider locale={platformServices.locale}>
      <CrashScreen onRetry={() => void launch.refetch()} />
    </PresentationProvider>
  );
}
