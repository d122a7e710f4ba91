import type { ShareResult } from '@/services/sharing/shareClient';

export function getResultValue<Value>(result: ShareResult<Value>): Value {
  if (result.failure) throw new Error(`The request failed with "${result.failure}".`);
  return result.value;
}
