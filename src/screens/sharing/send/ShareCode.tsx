import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { t } from '@/i18n';
import { COMPACT_FONT_SCALE, createStyleHook } from '@/theme';

export function ShareCode({ code }: { code: string }) {
  const styles = useStyles();
  const characters = Array.from(code);
  // The spaces make a screen reader spell the code.
  const label = t('sharing.openShare.codeLabel', { characters: characters.join(' ') });
  useAnnouncement(label);
  return (
    <View accessible role="group" aria-label={label} style={styles.code}>
      {characters.map((character, index) => (
        <View key={index} style={styles.cell}>
          <AppText maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.character}>
            {character}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  code: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  cell: {
    flex: 1,
    maxWidth: 64,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: palette.controlBorder,
    backgroundColor: palette.insetSurface,
  },
  character: { fontSize: 30, fontWeight: '700' },
}));
