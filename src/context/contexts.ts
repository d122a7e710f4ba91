import { createContext } from 'react';
import type { CalendarDate } from '@/domain/dates';
import type { Services } from '@/services/services';
import type { FeedbackStore } from '@/store/feedbackStore';
import type { TroopStore } from '@/store/troopStore';
import { createRequiredContext } from './createRequiredContext';

export const [ServicesContext, useServices] = createRequiredContext<Services>('ServicesContext');
export const [TroopStoreContext, useTroopStore] =
  createRequiredContext<TroopStore>('TroopStoreContext');
export const [FeedbackStoreContext, useFeedbackStore] =
  createRequiredContext<FeedbackStore>('FeedbackStoreContext');
export const [TodayContext, useToday] = createRequiredContext<CalendarDate>('TodayContext');

/** True inside a screen that is rendered but not yet opened. */
export const IsPreloadingContext = createContext(false);
