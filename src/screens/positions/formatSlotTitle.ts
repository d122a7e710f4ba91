import type { PositionSlot } from '@/domain/activities/elections';
import { joinDetails } from '@/formatting/text';

export function formatSlotTitle({ position, patrol }: PositionSlot): string {
  return joinDetails(position.title, patrol);
}
