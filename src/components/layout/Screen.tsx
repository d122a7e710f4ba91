import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, layoutStyles, SPACING } from '@/theme';
import { Toast } from '../overlays/Toast';
import { Stack } from '../ui/Stack';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends ScreenHeaderProps, PropsWithChildren {
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
}

export function Screen({ footer, children, ...headerProps }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(TabBarLayoutContext) !== undefined;
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.screen, safeAreaPadding]}>
      <KeyboardAvoidingView behavior="padding" style={layoutStyles.fill}>
        <ScreenHeader {...headerProps} />
        <View style={styles.body}>
          {children}
          <Toast />
        </View>
        {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

export function ScreenFooter({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <Stack gap="small" style={layoutStyles.contentColumn}>
        {children}
      </Stack>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.header },
  body: {
    flex: 1,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.background,
  },
  footer: {
    paddingVertical: SPACING.row,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.header,
  },
}));
