import { useMemo } from 'react';
import { useToday } from '@/context/contexts';
import type { RuleContext } from '@/domain/advancement/ruleContext';
import { useActivityById } from './useTroop';

export function useRuleContext(): RuleContext {
  const today = useToday();
  const activityById = useActivityById();
  return useMemo(() => ({ today, activityById }), [today, activityById]);
}
