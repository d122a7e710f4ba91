import type { PropsWithChildren, ReactNode } from 'react';
import { t } from '@/i18n';
import { COMPACT_FONT_SCALE } from '@/theme';
import { AppText } from '../ui/AppText';
import { Screen } from './Screen';

export interface StepHeader {
  title: string;
  subtitle?: string;
  /** Starts at 1. */
  stepNumber: number;
  stepCount: number;
}

export function StepScreen({
  header: { title, subtitle, stepNumber, stepCount },
  ...screenProps
}: PropsWithChildren<{ header: StepHeader; footer?: ReactNode }>) {
  return (
    <Screen
      {...screenProps}
      title={title}
      subtitle={subtitle}
      actions={
        <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t('common.step', { stepNumber, stepCount })}
        </AppText>
      }
    />
  );
}
