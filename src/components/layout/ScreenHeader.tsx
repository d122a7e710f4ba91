import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/i18n';
import { COMPACT_FONT_SCALE, layoutStyles, SPACING, usePalette } from '@/theme';
import { AppPressable } from '../ui/AppPressable';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

export interface ScreenHeaderProps {
  title: string;
  /** Names the record that the screen is about, such as a scout or a file. */
  subtitle?: string;
  /** Makes the titles a button that chooses another record. */
  subtitleAction?: { label: string; onPress: () => void };
  /** The first screen of a tab has a larger title and no back button. */
  isTabRoot?: boolean;
  titleIcon?: ReactNode;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  subtitleAction,
  isTabRoot = false,
  titleIcon,
  actions,
}: ScreenHeaderProps) {
  const palette = usePalette();
  const titleText = (
    <AppText
      role="heading"
      variant={isTabRoot ? 'screenTitle' : 'title'}
      numberOfLines={2}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      {title}
    </AppText>
  );
  const subtitleText = subtitle ? (
    <AppText
      variant="caption"
      tone={subtitleAction ? 'accent' : 'secondary'}
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      {subtitle}
    </AppText>
  ) : null;
  return (
    <View style={[layoutStyles.contentColumn, styles.header]}>
      {!isTabRoot && <BackButton />}
      {titleIcon}
      {subtitleAction ? (
        <AppPressable
          role="button"
          aria-label={[title, subtitle, subtitleAction.label].join(', ')}
          onPress={subtitleAction.onPress}
          style={({ pressed }) => [styles.titles, pressed && layoutStyles.pressed]}
        >
          {titleText}
          <View style={styles.subtitleRow}>
            {subtitleText}
            <ChevronDown size={15} color={palette.accent} />
          </View>
        </AppPressable>
      ) : (
        <View style={styles.titles}>
          {titleText}
          {subtitleText}
        </View>
      )}
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const BackButton = memo(function BackButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      label={t('common.back')}
      icon={ChevronLeft}
      onPress={() => navigation.goBack()}
      style={styles.backButton}
    />
  );
});

const styles = StyleSheet.create({
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  backButton: { marginLeft: -SPACING.screen, marginRight: -SPACING.small },
  titles: { flex: 1, paddingVertical: SPACING.tiny },
  subtitleRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
