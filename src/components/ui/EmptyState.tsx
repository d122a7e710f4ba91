import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING, type Tone } from '@/theme';
import { AppText } from './AppText';
import { ContourLines } from './ContourLines';
import { Panel, PanelCell } from './Panel';
import { Stack } from './Stack';
import { Tile } from './Tile';

interface EmptyStateProps {
  icon?: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
}

/** An empty, no-match, error or success state. `children` are the buttons for the next action. */
export function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>) {
  return (
    <Panel>
      <PanelCell>
        {icon && <ContourLines placement="corner" />}
        <Stack gap="small" style={[styles.texts, icon && styles.textsWithIcon]}>
          {icon && <Tile icon={icon} tone={tone} />}
          <AppText role="heading" variant="title" align="center">
            {title}
          </AppText>
          <AppText tone="secondary" align="center">
            {message}
          </AppText>
        </Stack>
        {children}
      </PanelCell>
    </Panel>
  );
}

const styles = StyleSheet.create({
  texts: { alignItems: 'center' },
  textsWithIcon: { paddingVertical: SPACING.row },
});
