import { useEffect, type ComponentProps } from 'react';
import { AccessibilityInfo } from 'react-native';
import { EmptyState } from '@/components/EmptyState';

/** An `EmptyState` that screen readers announce, because it appears without a navigation. */
export function StatusPanel(props: ComponentProps<typeof EmptyState>) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(props.title);
  }, [props.title]);
  return <EmptyState {...props} />;
}
