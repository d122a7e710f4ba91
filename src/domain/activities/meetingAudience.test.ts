import { addAttendances, addPositionTerms, buildActivity } from '@test/activityBuilders';
import { buildScout, buildTroop, TODAY } from '@test/builders';
import { ATTENDEE_AUDIENCE, findDefaultAudience, TROOP_AUDIENCE } from './meetingAudience';

const PATROLS = ['Otter', 'Wolf', 'Raven'];

/**
 * Each word of `layout` is a patrol, and each character a scout: `x` came, `P` came and holds a
 * position, and `.` did not come. A word after the last of `patrols` has no patrol.
 */
function inferAudience(layout: string, patrols = PATROLS) {
  const entries = layout.split(' ').flatMap((word, index) =>
    Array.from(word, (symbol) => {
      const terms = symbol === 'P' ? [{ startedOn: '2026-09-01' }] : [];
      const records = addPositionTerms(buildScout({ patrol: patrols[index] ?? null }), terms);
      return { records, isAttendee: symbol !== '.' };
    }),
  );
  const attendees = entries.filter(({ isAttendee }) => isAttendee);
  const attendeeIds = new Set(attendees.map(({ records }) => records.scout.id));
  const troop = buildTroop(entries.map(({ records }) => records));
  return findDefaultAudience(
    troop,
    { activityId: undefined, occurredOn: TODAY, attendeeIds },
    TODAY,
  );
}

test.each([
  ['most of each patrol', 'Pxxxx. Pxxx.. xxx...'],
  ['half of the troop', 'Pxx... Pxx... xxx...'],
  ['both patrols of a small troop', 'Pxx. Px..'],
  ['everyone, and all hold a position', 'PPP PP'],
  ['the patrols, and none of the scouts without one', 'Pxxx Pxxx Pxx. ..'],
  ['the only patrol', 'Pxxx.'],
  ['all but a patrol of one', 'Pxxx Pxxx .'],
])('it is the whole troop’s meeting with %s', (_description, layout) => {
  expect(inferAudience(layout)).toEqual(TROOP_AUDIENCE);
});

test('a troop without patrols has troop meetings', () => {
  expect(inferAudience('Pxxx..', [])).toEqual(TROOP_AUDIENCE);
});

test.each([
  ['one patrol', 'Pxxx.. ...... ......'],
  ['one patrol that is most of the troop', 'Pxxxxx .'],
  ['a patrol and one guest', 'Pxxxxx P..... ......'],
  ['a patrol and a guest from each other one', 'Pxxxxxxx x... x...'],
  ['a patrol and a guest without one', 'Pxxxxx ...... ...... P'],
  ['a patrol and a guest, in a troop of four', 'xx x.'],
  ['a patrol and four guests who hold positions', 'Pxxxx PP.. PP..'],
  ['two of three patrols', 'Pxxxxx Pxxxxx ......'],
  ['two of three patrols and a guest', 'Pxxxxx Pxxxxx P.....'],
  ['only the scouts who hold positions', 'PP.. PP.. PP..'],
  ['a few of each patrol', 'xx.... xx.... xx....'],
])('the audience is unclear with %s', (_description, layout) => {
  expect(inferAudience(layout)).toBeNull();
});

test.each([TODAY, '2026-12-03'])(
  'the audience is unclear when the troop is added to a smaller meeting of %s',
  (occurredOn) => {
    const council = buildActivity({ isMeeting: true, occurredOn, ...ATTENDEE_AUDIENCE });
    const scouts = [addAttendances(buildScout(), [council]), buildScout(), buildScout()];
    const attendeeIds = new Set(scouts.map(({ scout }) => scout.id));
    const draft = { activityId: council.id, occurredOn, attendeeIds };

    expect(findDefaultAudience(buildTroop(scouts, [council]), draft, TODAY)).toBeNull();
  },
);
