import { useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useBackButton } from '@/hooks/ui/useBackButton';
import { t } from '@/i18n';
import type { DialogContent } from '@/store/feedbackStore';
import { createStyleHook, layoutStyles, SPACING } from '@/theme';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Panel, PanelCell } from '../ui/Panel';

interface DialogProps {
  content: DialogContent;
  onClose: (isConfirmed: boolean) => void;
}

/** An overlay rather than a `Modal`: iOS cannot present a share sheet while a modal is dismissing. */
export function Dialog({ content, onClose }: DialogProps) {
  const styles = useStyles();
  const { title, message, confirmLabel, cancelLabel, isDestructive } = content;
  const cancelDialog = () => onClose(false);

  useBackButton(cancelDialog);
  useAnnouncement(title);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View
      role="alertdialog"
      accessibilityViewIsModal
      aria-label={title}
      onAccessibilityEscape={cancelDialog}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      <SafeAreaView style={layoutStyles.fill}>
        <ScrollView contentContainerStyle={styles.content}>
          <Panel>
            <PanelCell>
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              <AppText tone="secondary">{message}</AppText>
              {confirmLabel ? (
                <Button
                  variant={isDestructive ? 'danger' : 'primary'}
                  label={confirmLabel}
                  onPress={() => onClose(true)}
                />
              ) : null}
              <Button
                label={cancelLabel ?? (confirmLabel ? t('common.cancel') : t('common.ok'))}
                onPress={cancelDialog}
              />
            </PanelCell>
          </Panel>
        </ScrollView>
      </SafeAreaView>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  scrim: { backgroundColor: palette.scrim },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    justifyContent: 'center',
    padding: SPACING.section,
  },
}));
