export * from './badgeEditions';
export * from './meritBadges';
export * from './positions';
export * from './ranks';
export * from './requirements';

/** The date on which the catalogue was last compared with the published requirements. */
export const CATALOGUE_DATE = '2027-01-02';
