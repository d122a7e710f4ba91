import type { Troop } from '@/domain/records/troop';
import { SimulatedPhone } from './SimulatedPhone';

export function createPhoneWithTroop(troop: Troop): SimulatedPhone {
  return Object.assign(new SimulatedPhone(), { troop });
}

/** Returns the receiver's troop after it merges the sender's snapshot with the default choices. */
export function shareTroop(sender: Troop, receiver: Troop): Troop {
  const phone = createPhoneWithTroop(receiver);
  phone.mergeFrom(createPhoneWithTroop(sender));
  return phone.troop;
}
