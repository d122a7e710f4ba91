import { z } from 'zod';
import { groupBy } from '../arrays';
import { createOptionalTextSchema } from '../formFields';
import { MAX_EMAIL_LIST_LENGTH } from '../records/fieldSchemas';
import type { Scout } from '../records/types';
import type { Roster } from './roster';

/** Matches a contact as mail apps copy it, such as `"Okafor, Ann" <ann@example.com>`. */
const NAMED_ADDRESS_PATTERN = /(?:^|[,;\s])\s*(?:"[^"]*"\s*|[^,;<>@"]*)<([^<>]*)>/g;

/** Returns the distinct lowercase entries of `text`, which commas, semicolons or spaces separate. */
function splitEmails(text: string): string[] {
  const entries = text
    .toLowerCase()
    .replace(NAMED_ADDRESS_PATTERN, ' $1')
    .split(/[,;\s]+/);
  return [...new Set(entries.filter(Boolean))];
}

/** The form field. Its output is the stored form of `familyEmails`. */
export const familyEmailsSchema = z
  .string()
  .transform(splitEmails)
  .refine((emails) => emails.every((email) => z.email().safeParse(email).success), 'invalidEmails')
  .transform((emails) => emails.join(', '))
  .pipe(createOptionalTextSchema(MAX_EMAIL_LIST_LENGTH));

export function listFamilyEmails({ familyEmails }: Pick<Scout, 'familyEmails'>): string[] {
  return splitEmails(familyEmails ?? '');
}

/** Returns the addresses that may read about all of `scouts`: those that every one of them has. */
export function listSharedEmails(scouts: Roster): string[] {
  const [firstEmails = [], ...otherLists] = scouts.map(({ scout }) => listFamilyEmails(scout));
  return firstEmails.filter((email) => otherLists.every((emails) => emails.includes(email)));
}

export interface Family {
  /** Derived from the ids of `scouts`. */
  key: string;
  scouts: Roster;
  emails: string[];
}

/**
 * Groups the addresses that belong to exactly the same scouts. Each address is in one family. When
 * half-siblings share only one parent, each other parent is a separate family with one child.
 */
export function listFamilies(roster: Roster): Family[] {
  const pairs = roster.flatMap((records) =>
    listFamilyEmails(records.scout).map((email) => ({ email, records })),
  );
  const familyByKey = new Map<string, Family>();
  for (const [email, group] of groupBy(pairs, (pair) => pair.email)) {
    const scouts = group.map(({ records }) => records);
    const key = scouts
      .map(({ scout }) => scout.id)
      .sort()
      .join();
    familyByKey.set(key, { key, scouts, emails: [...(familyByKey.get(key)?.emails ?? []), email] });
  }
  return [...familyByKey.values()];
}
