import { type ComponentProps } from 'react';
import { useAnnouncement } from '@/hooks/ui/useAnnouncement';
import { EmptyState } from './EmptyState';

/** An `EmptyState` that screen readers announce, because it appears without a navigation. */
export function StatusPanel(props: ComponentProps<typeof EmptyState>) {
  useAnnouncement(props.title);
  return <EmptyState {...props} />;
}
