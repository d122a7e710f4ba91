import { findCompletion, getCompletionDate } from '@/domain/advancement/completions';
import { deriveScoutId } from '@/domain/records/ids';
import { importText } from '../imports/importText';
import { SimulatedPhone } from './SimulatedPhone';

export const MAYA = deriveScoutId('901');
export const SCOUT_1A = { type: 'requirement', id: 'scout.1a' } as const;
export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** Three phones that hold Maya. Each clock is ahead of the one before, so its edits are the newer ones. */
export function createPhones() {
  const first = new SimulatedPhone();
  const second = new SimulatedPhone(MINUTE_MS);
  const third = new SimulatedPhone(2 * MINUTE_MS);
  first.addScout(MAYA, { lastName: 'Okafor', memberId: '901' });
  for (const phone of [second, third]) phone.mergeFrom(first);
  return { first, second, third };
}

/** Each of `rows` has an advancement's type, name and date. */
export async function importRows(phone: SimulatedPhone, ...rows: string[]): Promise<void> {
  const header =
    'BSA Member ID,First Name,Last Name,Advancement Type,Advancement,Date Completed,Approved';
  const text = [header, ...rows.map((row) => `901,Maya,Okafor,${row},1`)].join('\n');
  const { preview } = await importText(text, phone.troop, { now: phone.now });
  phone.mergeSource(preview.comparison.source);
}

/** `receiver` merges first. */
export function shareBothWays(receiver: SimulatedPhone, sender: SimulatedPhone): SimulatedPhone[] {
  receiver.mergeFrom(sender);
  sender.mergeFrom(receiver);
  return [receiver, sender];
}

export const getScout1aDate = (phone: SimulatedPhone) =>
  getCompletionDate(phone.getRecords(MAYA), SCOUT_1A);

export const getScout1aProvenance = (phone: SimulatedPhone) =>
  findCompletion(phone.getRecords(MAYA), SCOUT_1A)?.provenance;
