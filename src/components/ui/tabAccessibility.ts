import { Platform, type AccessibilityProps } from 'react-native';
import { t } from '@/i18n';

/** The "tab" role has no iOS trait, so VoiceOver would read a tab as plain text. */
export function getTabAccessibilityProps(index: number, tabCount: number): AccessibilityProps {
  if (Platform.OS !== 'ios') return { role: 'tab' };
  return {
    role: 'button',
    'aria-valuetext': t('common.tabPosition', { position: index + 1, tabCount }),
  };
}
