/** The fields that a form, the review and an import's columns all name. */
export const scoutFieldNames = {
  firstName: 'First name',
  lastName: 'Last name',
  nickname: 'Nickname',
  birthDate: 'Birth date',
  joinDate: 'Join date',
  patrol: 'Patrol',
  memberId: 'Member ID',
} as const;
