import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { NavigationHelpers, ParamListBase } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import FileText from 'lucide-react-native/icons/file-text';
import Settings from 'lucide-react-native/icons/settings';
import UsersRound from 'lucide-react-native/icons/users-round';
import { memo } from 'react';
import { View } from 'react-native';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { getTabAccessibilityProps } from '@/components/ui/tabAccessibility';
import { t } from '@/i18n';
import { COMPACT_FONT_SCALE, createStyleHook, layoutStyles, SIZES, usePalette } from '@/theme';
import type { TabBarEventMap } from './routes';
import { usePreloadTabs } from './usePreloadTabs';

const TABS = [
  { name: 'TroopTab', Icon: ChartColumn },
  { name: 'ScoutsTab', Icon: UsersRound },
  { name: 'BadgesTab', Icon: Award },
  { name: 'ReportsTab', Icon: FileText },
  { name: 'SettingsTab', Icon: Settings },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  usePreloadTabs(navigation);
  return (
    <TabList selectedIndex={state.index} navigation={navigation} bottomInset={insets.bottom} />
  );
}

interface TabListProps extends Pick<BottomTabBarProps, 'navigation'> {
  selectedIndex: number;
  bottomInset: number;
}

/** Memoized, because the navigator's state also changes whenever a tab pushes a screen. */
const TabList = memo(function TabList({ selectedIndex, navigation, bottomInset }: TabListProps) {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: bottomInset }]}>
      <View role="tablist" testID="tab-bar" style={styles.tabList}>
        {TABS.map((tab, index) => (
          <TabButton
            key={tab.name}
            tab={tab}
            isSelected={index === selectedIndex}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
});

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: (typeof TABS)[number];
  isSelected: boolean;
}

const TabButton = memo(function TabButton({ tab, isSelected, navigation }: TabButtonProps) {
  const styles = useStyles();
  const palette = usePalette();
  const { name, Icon } = tab;
  const label = t(`common.tabs.${name}`);

  const getRouteKey = () => navigation.getState().routes.find((route) => route.name === name)?.key;

  function selectTab() {
    // A focused stack listens for tabPress and pops to its first screen.
    navigation.emit({ type: 'tabPress', target: getRouteKey(), canPreventDefault: true });
    navigation.navigate(name);
  }

  function emitPressIn() {
    const emitter = navigation as NavigationHelpers<ParamListBase, TabBarEventMap>;
    emitter.emit({ type: 'tabPressIn', target: getRouteKey() });
  }

  return (
    <AppPressable
      {...getTabAccessibilityProps(TABS.indexOf(tab), TABS.length)}
      aria-label={label}
      aria-selected={isSelected}
      onPress={Object.assign(selectTab, { preload: emitPressIn })}
      style={({ pressed }) => [
        styles.tab,
        isSelected && styles.selectedTab,
        pressed && layoutStyles.pressed,
      ]}
    >
      <Icon
        size={22}
        strokeWidth={1.8}
        color={isSelected ? palette.accent : palette.secondaryText}
      />
      <AppText
        variant="smallLabel"
        tone={isSelected ? 'accent' : 'secondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
});

const useStyles = createStyleHook((palette) => ({
  bar: { borderTopWidth: 1, borderColor: palette.border, backgroundColor: palette.header },
  tabList: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    marginTop: -1,
  },
  tab: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderTopWidth: 2,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: palette.accent },
  label: { fontSize: 12 },
}));
