import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DoubleTapGuard } from '@/components/overlays/DoubleTapGuard';
import { OverlayHost } from '@/components/overlays/OverlayHost';
import { ServicesContext, useServices } from '@/context/contexts';
import { LayoutProvider } from '@/context/LayoutProvider';
import { StoreProviders } from '@/context/StoreProviders';
import { ThemeProvider } from '@/context/ThemeProvider';
import { useOpenedFile } from '@/hooks/useOpenedFile';
import { useTroopLoader } from '@/hooks/useTroopLoader';
import { AppNavigation } from '@/navigation/AppNavigation';
import { FailureScreen, LoadingScreen } from '@/screens/startup/StartupScreens';
import type { Services } from '@/services/services';

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          {/* The stored theme preference is unknown until the database opens. */}
          <ThemeProvider preference="system">
            <LayoutProvider>
              <DoubleTapGuard>
                <AppContent />
              </DoubleTapGuard>
            </LayoutProvider>
          </ThemeProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent() {
  const services = useServices();
  const { loadState, retryLoad } = useTroopLoader(services);
  // Held above the error boundary, so that recovering does not open the launch file again.
  const { openedFileUri, clearOpenedFile } = useOpenedFile();
  if (loadState.status === 'loading') return <LoadingScreen />;
  if (loadState.status === 'failed')
    return <FailureScreen reason={loadState.reason} onRetry={retryLoad} />;
  return (
    <StoreProviders troopStore={loadState.troopStore}>
      <ErrorBoundary FallbackComponent={RenderFailure} onError={services.logError}>
        <OverlayHost>
          <AppNavigation openedFileUri={openedFileUri} onOpenedFileShown={clearOpenedFile} />
        </OverlayHost>
      </ErrorBoundary>
    </StoreProviders>
  );
}

function RenderFailure({ resetErrorBoundary }: FallbackProps) {
  return <FailureScreen reason="renderFailure" onRetry={resetErrorBoundary} />;
}
