import type { CalendarDate } from '../dates';
import type { CollectionName, TroopRecord } from '../records/collections';
import type { Troop } from '../records/troop';
import type { Changes, Settings, SourceType, WriteOperation, WritePlan } from '../records/types';

/** The id of an incoming record that has a natural key. Deriving an id is slow, so only the plan does it. */
export const UNASSIGNED_ID = '';

/** Records to compare with the stored ones. Each owned record's scout must be among `records.scouts`. */
export interface RecordSource {
  type: SourceType;
  /** The sender, the file or the duplicate. It can be empty. */
  name: string;
  /** When a snapshot was made. */
  createdAt?: string;
  records: Changes;
  /** Written with the result whatever the user chooses. */
  fixedChanges?: Changes;
  settings?: Partial<Settings>;
  /** For a duplicate, the side whose filled fields are the default. */
  preferredSide?: Side;
}

export type Side = 'local' | 'incoming';

/** `both` joins two notes. */
export type Choice = Side | 'both';

/** The user's choices by `Difference.key`. A difference without an entry takes its default. */
export type Choices = ReadonlyMap<string, Choice>;

export interface Clock {
  now: string;
  today: CalendarDate;
}

/** This phone's and the source's version of one record. */
export interface RecordPair {
  collectionName: CollectionName;
  /** Unique within a comparison, and stable across comparisons. */
  key: string;
  /** The scout that is or owns the record; null for an activity. */
  scoutId: string | null;
  /** The row that the result replaces. */
  stored: TroopRecord | undefined;
  /** `stored`, combined with the rows of any stored duplicate that the source has merged into it. */
  local: TroopRecord | undefined;
  incoming: TroopRecord;
  /** True when `local` includes a row of such a duplicate. */
  isCombined: boolean;
  /** For an activity: its attendees on this phone, and how many of those scouts the source lacks. */
  attendees?: {
    scoutIds: readonly string[];
    missingCount: number;
    /** The source's attendance records of the activity. */
    incomingCount: number;
  };
}

/** The rule that decided a default. */
export type Reason =
  | 'mergedDuplicate'
  | 'separatedDuplicate'
  | 'possibleCopy'
  | 'futureDate'
  | 'futureVersion'
  | 'invalidVersion'
  | 'declined'
  | 'onlyInSource'
  | 'cascadingDeletion'
  | 'inexactReset'
  | 'awardedRank'
  | 'earlierReset'
  | 'unrelatedReset'
  | 'missingAttendees'
  | 'fewMissingAttendees'
  | 'divergentNotes'
  | 'undoneEntry'
  | 'retractedDate'
  | 'confirmedDate'
  | 'rankOrder'
  | 'locallyDeleted'
  | 'filledField'
  | 'earlierStart'
  | 'nickname'
  | 'duplicate'
  | 'provenance'
  | 'version';

/** One field in which the two sides of `pair` differ. The field `deleted` stands for the whole record. */
export interface Difference {
  key: string;
  pair: RecordPair;
  fieldName: string;
  /** What choosing `incoming` does to this phone's records. */
  operation: WriteOperation;
  /** The side that every phone takes in the absence of a new edit. */
  winner: Side;
  /** Null when the user must answer. */
  defaultChoice: Choice | null;
  reason: Reason;
}

export function getDifferenceKey(pairKey: string, fieldName: string): string {
  return `${pairKey}:${fieldName}`;
}

/** True for a choice that changes which records are paired, and so needs a new comparison. */
export function isPairingDifference({ reason }: Difference): boolean {
  return reason === 'mergedDuplicate' || reason === 'separatedDuplicate';
}

export interface ComparedRecord {
  pair: RecordPair;
  differences: readonly Difference[];
  /** The comparison of each incoming original, in a group that has merged duplicates. */
  originals?: readonly ComparedRecord[];
}

/** A scout with the records that the scout owns, or an activity. */
export interface RecordGroup<Member> {
  root: Member;
  members: readonly Member[];
}

export interface Comparison {
  /** The comparison is valid for no other troop. */
  troop: Troop;
  /** Separates the stored duplicates that the source has separated, or null for none. */
  separationPlan: WritePlan | null;
  /** `troop` after `separationPlan`. The pairs have its rows. */
  separatedTroop: Troop;
  source: RecordSource;
  clock: Clock;
  activityGroups: readonly RecordGroup<ComparedRecord>[];
  groupByScoutId: ReadonlyMap<string, RecordGroup<ComparedRecord>>;
  /** The differences that the review shows. The others take their defaults. */
  listedDifferences: readonly Difference[];
}

export type UndecidedDifference = Omit<Difference, 'defaultChoice' | 'reason'>;
export type Decision = Pick<Difference, 'defaultChoice' | 'reason'>;

export interface DefaultContext {
  troop: Troop;
  source: RecordSource;
  clock: Clock;
  /** The group that has the difference. */
  group: RecordGroup<RecordPair>;
  /** The stored duplicates that the source has as separate scouts or activities. */
  offeredIds: ReadonlySet<string>;
  /** The keys of the pairs that may hold the values of a duplicate that the user keeps separate. */
  possibleCopyKeys: ReadonlySet<string>;
}

/** Returns null when the rule does not apply. */
export type Rule = (difference: UndecidedDifference, context: DefaultContext) => Decision | null;

export function getOtherSide(side: Side): Side {
  return side === 'local' ? 'incoming' : 'local';
}
