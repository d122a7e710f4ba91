import { sha1 } from 'js-sha1';

/** Part of the stored format: with another namespace, phones would derive different ids. */
const ID_NAMESPACE = '3f0c8a52-6d1e-4b7a-9c45-e2b81d7f60a3';
const NAMESPACE_BYTES = (ID_NAMESPACE.match(/\w\w/g) ?? []).map((byte) => parseInt(byte, 16));

/** Returns a UUID of version 5 (RFC 9562). Without a JIT, the `uuid` package takes 2.5 times as long. */
function deriveId(name: string): string {
  const hash = sha1.update(NAMESPACE_BYTES).update(name).hex();
  const variant = (8 + (parseInt(hash.charAt(16), 16) % 4)).toString(16);
  return `${hash.slice(0, 8)}-${hash.slice(8, 12)}-5${hash.slice(13, 16)}-${variant}${hash.slice(17, 20)}-${hash.slice(20, 32)}`;
}

/** Returns the id of a record that exists once per scout and natural key. It is equal on every phone. */
export function deriveItemRecordId(scoutId: string, naturalKey: string): string {
  return deriveId(`${scoutId}:${naturalKey}`);
}

export function deriveScoutId(identityKey: string): string {
  return deriveId(`member:${identityKey}`);
}

/** Identifies a question about an import's match without storing the names in it. */
export function deriveQuestionId(questionKey: string): string {
  return deriveId(`question:${questionKey}`);
}

export function deriveActivityId(activityKey: string): string {
  return deriveId(`activity:${activityKey}`);
}
