import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Screen } from '@/components/layout/Screen';
import { AppText } from '@/components/ui/AppText';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Stack } from '@/components/ui/Stack';
import type { MergeChoices, SnapshotComparison } from '@/domain/sharing/mergeSnapshot';
import { SIZES, usePalette } from '@/theme';

interface MergeStatus {
  title: string;
  isBusy: boolean;
  /** From 0 to 1. */
  writeProgress: number;
}

export interface ChoiceStepProps {
  status: MergeStatus;
  comparison: SnapshotComparison;
  onSubmit: (choices: Partial<MergeChoices>) => unknown;
}

interface MergeStepScreenProps extends PropsWithChildren {
  status: MergeStatus;
  secondaryButton: ReactElement;
  primaryButton: ReactElement;
}

/** A step with two buttons, which a progress bar replaces while the merge is busy. */
export function MergeStepScreen({
  status,
  secondaryButton,
  primaryButton,
  children,
}: MergeStepScreenProps) {
  const footer = status.isBusy ? (
    <MergeProgress fraction={status.writeProgress} />
  ) : (
    <ButtonRow>
      {secondaryButton}
      {primaryButton}
    </ButtonRow>
  );
  return (
    <Screen title={status.title} footer={footer}>
      {children}
    </Screen>
  );
}

function MergeProgress({ fraction }: { fraction: number }) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Stack gap="small" style={styles.progress}>
      <Stack gap="small" direction="row">
        <ActivityIndicator aria-hidden color={palette.accent} />
        <AppText variant="label">{t('sharing.merge.progress')}</AppText>
      </Stack>
      <ProgressBar label={t('sharing.merge.progress')} fraction={fraction} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: SIZES.button, justifyContent: 'center' },
});
