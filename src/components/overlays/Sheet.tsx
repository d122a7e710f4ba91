import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetView,
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFeedbackStore } from '@/context/contexts';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { useBackButton } from '@/hooks/ui/useBackButton';
import { t } from '@/i18n';
import { createStyleHook, layoutStyles, SPACING } from '@/theme';
import { ScrollToViewContext, useScrollToView } from '../layout/useScrollToView';
import { AppPressable } from '../ui/AppPressable';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Stack } from '../ui/Stack';

const ANIMATION_CONFIG = { duration: 180 };
const HANDLE_BAR_HEIGHT = 4;
const HANDLE_HEIGHT = HANDLE_BAR_HEIGHT + 2 * SPACING.row;

interface SheetProps {
  title: string;
  /** A line of context above `title`. */
  overline?: string;
  /** Replaces the row with `title` and the Close button. */
  heading?: ReactNode;
  /** The buttons that stay in view below the scrolling content. */
  footer?: ReactNode;
  /** Called when the user dismisses the sheet. The parent then unmounts it. */
  onClose: () => void;
}

/**
 * A bottom sheet that is open for as long as it is mounted. `children` render in a portal outside
 * the navigator, so they cannot call navigation hooks.
 */
export function Sheet({
  title,
  overline,
  heading,
  footer,
  onClose,
  children,
}: PropsWithChildren<SheetProps>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - insets.top - HANDLE_HEIGHT;
  const feedbackStore = useFeedbackStore();
  const modalRef = useRef<BottomSheetModal>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const { scrollToView, contentRef, viewportProps } = useScrollToView(
    useCallback((y) => scrollViewRef.current?.scrollTo({ y }), []),
  );

  useBackButton(onClose);
  useAnnouncement(title);
  useEffect(() => {
    Keyboard.dismiss();
    const modal = modalRef.current;
    modal?.present();
    // Without this, a sheet that unmounts before its opening animation stays on screen.
    return () => modal?.dismiss();
  }, []);
  const closeSheet = useEffectEvent(onClose);
  // A layout effect uncovers the screen in the frame that closes the sheet, instead of the next.
  useLayoutEffect(
    () => feedbackStore.getState().registerSheet(() => closeSheet()),
    [feedbackStore],
  );

  function handleDismiss() {
    // After an unmount, onDismiss fires when the animation ends; another sheet may be open by then.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={insets.top}
      animationConfigs={ANIMATION_CONFIG}
      // A pan on the content would compete with the date picker's wheels.
      enableContentPanningGesture={false}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <BottomSheetView
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={{ maxHeight, paddingBottom: insets.bottom }}
      >
        <ScrollView ref={scrollViewRef} scrollEventThrottle={50} {...viewportProps}>
          <Stack ref={contentRef} gap="screen" style={[layoutStyles.contentColumn, styles.content]}>
            {heading ?? (
              <Stack direction="row" gap="tiny" style={styles.heading}>
                <Stack gap="tiny" style={styles.titles}>
                  {overline ? (
                    <AppText variant="caption" tone="secondary">
                      {overline}
                    </AppText>
                  ) : null}
                  <AppText role="heading" variant="title">
                    {title}
                  </AppText>
                </Stack>
                <IconButton label={t('common.close')} icon={X} tone="secondary" onPress={onClose} />
              </Stack>
            )}
            <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
          </Stack>
        </ScrollView>
        {footer ? (
          <Stack gap="small" style={[layoutStyles.contentColumn, styles.footer]}>
            {footer}
          </Stack>
        ) : null}
      </BottomSheetView>
    </BottomSheetModal>
  );
}

function SheetBackdrop({ style, ...backdropProps }: BottomSheetBackdropProps) {
  const styles = useStyles();
  const sheet = useBottomSheet();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      // The built-in tap gesture would bypass DoubleTapGuard.
      pressBehavior="none"
      style={[style, styles.backdrop]}
    >
      <AppPressable
        accessible={false}
        tabIndex={-1}
        onPress={() => sheet.close()}
        style={layoutStyles.fill}
      />
    </BottomSheetBackdrop>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createStyleHook((palette) => ({
  backdrop: { backgroundColor: palette.scrim },
  background: { borderTopWidth: 1, borderColor: palette.border, backgroundColor: palette.surface },
  handle: {
    width: 36,
    height: HANDLE_BAR_HEIGHT,
    alignSelf: 'center',
    marginVertical: SPACING.row,
    backgroundColor: palette.controlBorder,
  },
  content: { paddingBottom: SPACING.screen },
  footer: { paddingVertical: SPACING.row, borderTopWidth: 1, borderColor: palette.border },
  heading: { marginRight: -10 },
  titles: { flex: 1, justifyContent: 'center' },
}));
