import { useContext, useEffect, useRef, type PropsWithChildren } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { createStyleHook, SIZES, SPACING } from '@/theme';
import { ScrollToViewContext } from '../layout/useScrollToView';
import { AppText } from '../ui/AppText';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  errorMessage?: string;
}

/** The label, hint and error around a form control. */
export function Field({ label, hint, errorMessage, children }: PropsWithChildren<FieldProps>) {
  const styles = useFieldStyles();
  const fieldRef = useRef<View>(null);
  const scrollToView = useContext(ScrollToViewContext);

  useEffect(() => {
    if (!errorMessage) return;
    AccessibilityInfo.announceForAccessibility(`${label}: ${errorMessage}`);
    scrollToView?.(fieldRef.current);
  }, [errorMessage, label, scrollToView]);

  return (
    <View ref={fieldRef} style={styles.field}>
      <AppText variant="smallLabel">{label}</AppText>
      {children}
      {errorMessage ? (
        <AppText role="alert" variant="caption" tone="danger">
          {errorMessage}
        </AppText>
      ) : null}
      {hint && !errorMessage ? (
        <AppText variant="caption" tone="secondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

export const useFieldStyles = createStyleHook((palette) => ({
  field: { gap: 6 },
  control: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: SIZES.inputRadius,
    borderColor: palette.controlBorder,
    backgroundColor: palette.insetSurface,
  },
  focusedControl: { borderColor: palette.accent },
  invalidControl: { borderColor: palette.danger },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: SPACING.row,
    fontSize: 16,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
