import { COLLECTION_NAMES, FIELD_DEFAULTS } from '../records/collections';
import { getFieldValue } from '../records/fields';
import type { Snapshot } from './snapshot';

function omitDefaultFields(row: object): object {
  const fields: Record<string, unknown> = {};
  for (const name of Object.keys(row)) {
    const value = getFieldValue(row, name);
    if (value !== getFieldValue(FIELD_DEFAULTS, name)) fields[name] = value;
  }
  if (Array.isArray(fields.originals)) fields.originals = fields.originals.map(omitDefaultFields);
  return fields;
}

/** Returns the JSON of `snapshot` without its records' null and default fields, which validation restores. */
export function serializeSnapshot(snapshot: Snapshot): string {
  const collections = COLLECTION_NAMES.map((name) => [name, snapshot[name].map(omitDefaultFields)]);
  return JSON.stringify({ ...snapshot, ...Object.fromEntries(collections) });
}
