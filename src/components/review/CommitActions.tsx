import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { t } from '@/i18n';
import { SIZES, usePalette } from '@/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ProgressBar } from '../ui/ProgressBar';
import { Stack } from '../ui/Stack';

export interface CommitActionsProps {
  label: string;
  /** From 0 to 1 while the write runs, and otherwise null. */
  progressFraction: number | null;
  unansweredCount?: number;
  onCommit: () => unknown;
}

/** A footer with Cancel and the committing button, which a progress bar replaces during the write. */
export function CommitActions({
  label,
  progressFraction,
  unansweredCount = 0,
  onCommit,
}: CommitActionsProps) {
  const navigation = useNavigation();
  const palette = usePalette();

  if (progressFraction !== null) {
    return (
      <Stack gap="small" style={styles.progress}>
        <Stack gap="small" direction="row">
          <ActivityIndicator aria-hidden color={palette.accent} />
          <AppText variant="label">{t('review.progress')}</AppText>
        </Stack>
        <ProgressBar label={t('review.progress')} fraction={progressFraction} />
      </Stack>
    );
  }
  return (
    <ButtonRow isProportional>
      <Button label={t('common.cancel')} onPress={() => navigation.goBack()} />
      {unansweredCount > 0 ? (
        <Button
          label={t('review.unanswered', { count: unansweredCount })}
          isDisabled
          onPress={onCommit}
        />
      ) : (
        <Button variant="primary" icon={Check} label={label} onPress={onCommit} />
      )}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: SIZES.button, justifyContent: 'center' },
});
