import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { PropsWithChildren } from 'react';
import { ActivityIndicator } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { BrandedBody } from '@/components/layout/BrandedBody';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { t } from '@/i18n';
import { createStyleHook, usePalette } from '@/theme';

function StartupLayout({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <BrandedBody>{children}</BrandedBody>
    </SafeAreaView>
  );
}

export function LoadingScreen() {
  const palette = usePalette();
  return (
    <StartupLayout>
      <ActivityIndicator aria-label={t('common.loading')} color={palette.accent} />
    </StartupLayout>
  );
}

interface FailureScreenProps {
  reason: 'databaseFailure' | 'newerDatabase' | 'renderFailure';
  onRetry: () => void;
}

export function FailureScreen({ reason, onRetry }: FailureScreenProps) {
  return (
    <StartupLayout>
      <EmptyState title={t(`common.${reason}.title`)} message={t(`common.${reason}.message`)}>
        <Button variant="primary" icon={RotateCw} label={t('common.tryAgain')} onPress={onRetry} />
      </EmptyState>
    </StartupLayout>
  );
}

const useStyles = createStyleHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
}));
