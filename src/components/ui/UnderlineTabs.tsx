import { memo } from 'react';
import { View } from 'react-native';
import { formatNumber } from '@/formatting/text';
import { useIsCompactLayout } from '@/hooks/ui/useLayout';
import { COMPACT_FONT_SCALE, createStyleHook, layoutStyles, SIZES, SPACING } from '@/theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { getTabAccessibilityProps } from './tabAccessibility';

interface UnderlineTabsProps<Value> {
  /** A nonzero `count` follows the label, on its own line in the compact layout. */
  tabs: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

function Tabs<Value extends string>({ tabs, value, onChange }: UnderlineTabsProps<Value>) {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  return (
    <View style={styles.bar}>
      <View
        role="tablist"
        style={[layoutStyles.contentColumn, styles.tabList, isCompact && styles.compactTabList]}
      >
        {tabs.map((tab, index) => {
          const isSelected = tab.value === value;
          const texts = tab.count ? [tab.label, formatNumber(tab.count)] : [tab.label];
          return (
            <AppPressable
              key={tab.value}
              {...getTabAccessibilityProps(index, tabs.length)}
              aria-label={texts.join(' ')}
              aria-selected={isSelected}
              onPress={() => onChange(tab.value)}
              style={({ pressed }) => [
                styles.tab,
                isSelected && styles.selectedTab,
                pressed && layoutStyles.pressed,
              ]}
            >
              <AppText
                variant="label"
                align="center"
                tone={isSelected ? 'default' : 'secondary'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {texts.join(isCompact ? '\n' : ' ')}
              </AppText>
            </AppPressable>
          );
        })}
      </View>
    </View>
  );
}

// The assertion restores the type parameter, which memo erases.
export const UnderlineTabs = memo(Tabs) as typeof Tabs;

const useStyles = createStyleHook((palette) => ({
  bar: { borderBottomWidth: 1, borderColor: palette.border, backgroundColor: palette.header },
  tabList: { flexDirection: 'row' },
  compactTabList: { paddingHorizontal: 0 },
  tab: {
    flexGrow: 1,
    minHeight: SIZES.button,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.tiny,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: palette.accent },
}));
