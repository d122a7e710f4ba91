import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '@/i18n';
import { COMPACT_FONT_SCALE, SPACING, usePalette } from '@/theme';
import { Deferred } from '../ui/Deferred';
import { IconButton } from '../ui/IconButton';
import { TextControl } from './TextControl';

interface SearchFieldProps {
  label: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ label, query, onChange }: SearchFieldProps) {
  return (
    <TextControl
      role="searchbox"
      label={label}
      placeholder={label}
      // A placeholder cannot wrap.
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      value={query}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<SearchIcon />}
      trailing={
        query !== '' && (
          <Deferred>
            <IconButton
              label={t('common.clearSearch')}
              icon={X}
              tone="secondary"
              onPress={() => onChange('')}
            />
          </Deferred>
        )
      }
    />
  );
}

/** Memoized, so that a keystroke does not render the SVG. */
const SearchIcon = memo(function SearchIcon() {
  const palette = usePalette();
  return (
    <View style={styles.icon}>
      <Search size={18} color={palette.secondaryText} />
    </View>
  );
});

const styles = StyleSheet.create({ icon: { marginLeft: SPACING.row, marginRight: -SPACING.tiny } });
