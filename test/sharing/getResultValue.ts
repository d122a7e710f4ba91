import type { TransferResult } from '@/services/sharing/shareClient';

export function getResultValue<Value>(result: TransferResult<Value>): Value {
  if (result.failure) throw new Error(`The request failed with "${result.failure}".`);
  return result.value;
}
