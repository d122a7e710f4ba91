import { StyleSheet } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { t } from '@/i18n';
import { usePalette } from '@/theme';
import { AppText } from './AppText';
import { Stack } from './Stack';

export function BrandMark({ size }: { size: number }) {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Path d="M2 37h16v27h-16z" fill={palette.controlBorder} />
      <Path d="M24 18.5h16v27h-16z" fill={palette.text} />
      <Path d="M46 0h16v27h-16z" fill={palette.accent} />
    </Svg>
  );
}

/** The mark above the two-tone wordmark. */
export function BrandLogo() {
  return (
    <Stack accessible role="img" aria-label={t('common.appName')} style={styles.logo}>
      <BrandMark size={64} />
      <AppText variant="display" allowFontScaling={false}>
        {t('common.wordmarkPrefix')}
        <AppText variant="display" tone="accent" allowFontScaling={false}>
          {t('common.wordmarkSuffix')}
        </AppText>
      </AppText>
    </Stack>
  );
}

const styles = StyleSheet.create({ logo: { alignItems: 'center' } });
