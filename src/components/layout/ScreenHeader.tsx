import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE, layoutStyles, SPACING } from '@/theme';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

export interface ScreenHeaderProps {
  title: string;
  /** Names the record that the screen is about, such as a scout or a file. */
  subtitle?: string;
  /** The first screen of a tab has a larger title and no back button. */
  isTabRoot?: boolean;
  titleIcon?: ReactNode;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  isTabRoot = false,
  titleIcon,
  actions,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={[layoutStyles.contentColumn, styles.header]}>
      {!isTabRoot && (
        <View style={styles.backButton}>
          <IconButton
            label={t('common.back')}
            icon={ChevronLeft}
            onPress={() => navigation.goBack()}
          />
        </View>
      )}
      {titleIcon}
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant={isTabRoot ? 'screenTitle' : 'title'}
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            tone="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  backButton: { marginLeft: -SPACING.screen, marginRight: -SPACING.small },
  titles: { flex: 1, paddingVertical: SPACING.tiny },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
