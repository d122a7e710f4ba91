import { applyChanges, type Troop } from '@/domain/records/troop';
import { DEFAULT_SETTINGS } from '@/domain/records/types';
import { createSnapshot } from '@/domain/sharing/createSnapshot';
import { compareSnapshot } from '@/domain/sharing/mergeSnapshot';
import { validateSnapshot } from '@/domain/sharing/validateSnapshot';
import { NOW } from '../builders';

/** Returns the receiver's troop after it accepts every change of the sender's snapshot. */
export function shareTroop(sender: Troop, receiver: Troop): Troop {
  const snapshot = validateSnapshot(
    createSnapshot(sender, DEFAULT_SETTINGS, { type: 'troop' }, NOW),
  );
  return applyChanges(receiver, compareSnapshot(receiver, snapshot).changes);
}
