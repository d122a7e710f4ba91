import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useFeedbackStore } from '@/context/contexts';
import { useIsCompactLayout } from '@/hooks/ui/useLayout';
import { createStyleHook, layoutStyles, SPACING } from '@/theme';
import { AppText } from '../ui/AppText';
import { CheckMark } from '../ui/RowMarks';
import { TextButton } from '../ui/TextButton';

/** The bottom padding that lets the last row of a list scroll above a toast. */
export const TOAST_CLEARANCE = 76;

export function Toast() {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const isFocused = useIsFocused();
  const toast = useStore(useFeedbackStore(), (state) => (isFocused ? state.toast : null));
  if (!toast) return null;
  return (
    <View style={[layoutStyles.contentColumn, styles.container]}>
      <View role="status" style={styles.toast}>
        {!isCompact && <CheckMark isAccent />}
        <AppText variant="label" style={styles.message}>
          {toast.message}
        </AppText>
        {toast.action && <TextButton {...toast.action} />}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  container: { position: 'absolute', bottom: SPACING.row, pointerEvents: 'box-none' },
  toast: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: palette.accent,
    backgroundColor: palette.accentSurface,
    boxShadow: `0 4px 12px -2px ${palette.scrim}`,
  },
  message: { flex: 1, paddingVertical: SPACING.small },
}));
