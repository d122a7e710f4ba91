import { useIsFocused } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useFeedbackStore, useTroopStore } from '@/context/contexts';
import type { WritePlan } from '@/domain/records/types';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useFeedback } from '@/hooks/useFeedback';
import { createStyleHook, layoutStyles, SPACING, usePalette } from '@/theme';
import { AppText } from './AppText';
import { TextButton } from './TextButton';

/** The bottom padding that lets the last row of a list scroll above a toast. */
export const TOAST_CLEARANCE = 76;

export function Toast() {
  const styles = useStyles();
  const palette = usePalette();
  const isFocused = useIsFocused();
  const toast = useStore(useFeedbackStore(), (state) => (isFocused ? state.toast : null));
  if (!toast) return null;
  return (
    <View style={[layoutStyles.contentColumn, styles.container]}>
      <View role="status" style={styles.toast}>
        <Check size={18} color={palette.accent} />
        <AppText variant="label" style={styles.message}>
          {toast.message}
        </AppText>
        {toast.undoablePlan && <UndoButton plan={toast.undoablePlan} />}
      </View>
    </View>
  );
}

function UndoButton({ plan }: { plan: WritePlan }) {
  const { t } = useTranslation();
  const troopStore = useTroopStore();
  const { showToast } = useFeedback();
  const { runAction } = useAsyncAction({ failureKey: 'saveFailure' });
  const canUndo = useStore(troopStore, (state) => state.undoEntry?.plan === plan);

  async function undoWrite() {
    const isUndone = await troopStore.getState().undoPlan(plan);
    showToast({ message: isUndone ? t('common.undone') : t('common.undoExpired') });
  }

  return canUndo && <TextButton label={t('common.undo')} onPress={() => runAction(undoWrite)} />;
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
  },
  message: { flex: 1, paddingVertical: SPACING.small },
}));
