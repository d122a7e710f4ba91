import type { ImportedItem } from '../types';

/** The fields that a column can hold, by subject. */
export const FIELD_ROLES_BY_GROUP = {
  scout: [
    'fullName',
    'firstName',
    'lastName',
    'nickname',
    'birthDate',
    'joinDate',
    'patrol',
    'memberId',
    'familyEmail',
    'currentRank',
    'currentRankDate',
  ],
  advancement: [
    'item',
    'date',
    'itemType',
    'requirementNumber',
    'status',
    'partial',
    'version',
    'approved',
    'approver',
    'awarded',
    'awardedDate',
    'counselor',
    'badgeNotes',
    'remarks',
    'requirementMark',
  ],
  activity: ['activityName', 'date', 'logType', 'nightCount', 'serviceHours', 'amount', 'attended'],
  position: ['position', 'startDate', 'endDate'],
} as const;

type RoleGroup = keyof typeof FIELD_ROLES_BY_GROUP;

/** `scoutId` and `itemId` occur only in the app's own CSV export. */
export type FieldRole = (typeof FIELD_ROLES_BY_GROUP)[RoleGroup][number] | 'scoutId' | 'itemId';

/** An item stands for a column that holds the dates on which scouts completed it. */
export type ColumnRole = FieldRole | ImportedItem;

export interface Column {
  index: number;
  /** Empty when the table has no header row. */
  heading: string;
  /** The first value among the leading rows, or an empty string. */
  example: string;
  /** Null for a column that is not read. */
  role: ColumnRole | null;
}

/** Several columns can have one of these roles. Any other field has one column. */
const REPEATABLE_ROLES: readonly ColumnRole[] = [
  'familyEmail',
  'approver',
  'remarks',
  'requirementMark',
];

/** A row with several item columns can repeat these for each. */
export const ITEM_GROUP_ROLES = ['item', 'date', 'status', 'partial', 'counselor'] as const;

const ITEM_ROLES = ['item'] as const;
const ACTIVITY_ROLES = ['activityName', 'logType'] as const;

/** A role is read only when the table also has one of these. Messages name the first. */
const PREREQUISITES_BY_ROLE: Partial<Record<FieldRole, readonly FieldRole[]>> = {
  currentRankDate: ['currentRank'],
  item: ['date', 'status', 'partial', 'counselor', 'badgeNotes', 'startDate', 'requirementMark'],
  itemId: ['itemType'],
  date: ['item', 'itemId', ...ACTIVITY_ROLES],
  itemType: ['item', 'itemId'],
  requirementNumber: ITEM_ROLES,
  status: ITEM_ROLES,
  partial: ITEM_ROLES,
  version: ITEM_ROLES,
  approved: ITEM_ROLES,
  approver: ITEM_ROLES,
  awarded: ITEM_ROLES,
  awardedDate: ITEM_ROLES,
  counselor: ITEM_ROLES,
  badgeNotes: ITEM_ROLES,
  requirementMark: ITEM_ROLES,
  remarks: ['item', ...ACTIVITY_ROLES],
  attended: [...ACTIVITY_ROLES, 'item'],
  amount: ['logType'],
  activityName: ['date'],
  logType: ['date'],
  nightCount: ACTIVITY_ROLES,
  serviceHours: ACTIVITY_ROLES,
  position: ['startDate'],
  startDate: ['position', 'item'],
  endDate: ['position', ...ACTIVITY_ROLES],
};

/** Returns the role that another column needs before `role` can be read, or null for none. */
export function findMissingRole(
  role: ColumnRole | null,
  columns: readonly Column[],
): FieldRole | null {
  const prerequisites = (typeof role === 'string' && PREREQUISITES_BY_ROLE[role]) || [];
  const isSatisfied = columns.some((column) => prerequisites.some((name) => name === column.role));
  return isSatisfied ? null : (prerequisites[0] ?? null);
}

export function isColumnRead({ role }: Column, columns: readonly Column[]): boolean {
  return role !== null && findMissingRole(role, columns) === null;
}

export function isNameRole(role: ColumnRole | null): boolean {
  return role === 'fullName' || role === 'firstName';
}

export function isUniqueRole(role: ColumnRole | null): role is FieldRole {
  return typeof role === 'string' && !REPEATABLE_ROLES.includes(role);
}

/** Gives `role` to the column at `index`, and takes a unique role from the column that had it. */
export function assignRole(
  columns: readonly Column[],
  index: number,
  role: ColumnRole | null,
): Column[] {
  return columns.map((column) => {
    if (column.index === index) return { ...column, role };
    return column.role === role && isUniqueRole(role) ? { ...column, role: null } : column;
  });
}
