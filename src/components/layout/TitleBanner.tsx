import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { COMPACT_FONT_SCALE, createStyleHook, layoutStyles, SPACING } from '@/theme';
import { AppText } from '../ui/AppText';
import { ContourLines } from '../ui/ContourLines';
import { Stack } from '../ui/Stack';

interface TitleBannerProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
}

/** A title over contour lines. As the first child of a list or `ScrollBody`, it cancels the margins. */
export function TitleBanner({
  title,
  subtitle,
  leading,
  children,
}: PropsWithChildren<TitleBannerProps>) {
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <ContourLines placement="corner" />
      <Stack style={layoutStyles.contentColumn}>
        <Stack direction="row">
          {leading}
          <View style={styles.titles}>
            <AppText
              role="heading"
              variant="screenTitle"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {title}
            </AppText>
            {subtitle ? <AppText tone="secondary">{subtitle}</AppText> : null}
          </View>
        </Stack>
        {children}
      </Stack>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  banner: {
    marginTop: -SPACING.screen,
    marginHorizontal: -SPACING.screen,
    paddingVertical: SPACING.screen,
    backgroundColor: palette.header,
  },
  titles: { flex: 1, justifyContent: 'center' },
}));
