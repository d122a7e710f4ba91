import { View } from 'react-native';
import { createStyleHook, SPACING, useToneColors } from '@/theme';
import { AppText } from './AppText';

interface CalloutProps {
  title?: string;
  message?: string;
  tone?: 'accent' | 'warning' | 'danger';
}

export function Callout({ title, message, tone = 'accent' }: CalloutProps) {
  const styles = useStyles();
  const { foreground } = useToneColors(tone);
  return (
    <View
      accessible
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.callout, { borderLeftColor: foreground }]}
    >
      {title ? <AppText variant="label">{title}</AppText> : null}
      {message ? (
        <AppText variant="caption" tone="secondary">
          {message}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  callout: {
    gap: 2,
    padding: SPACING.row,
    borderWidth: 1,
    borderLeftWidth: 3,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
