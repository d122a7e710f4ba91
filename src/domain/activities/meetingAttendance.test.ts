import { addAttendances, buildActivity, buildRuleContext } from '@test/activityBuilders';
import { buildScout, type ScoutOptions } from '@test/builders';
import type { Activity } from '../records/types';
import { getMeetingAttendance } from './meetingAttendance';

const buildMeeting = (occurredOn: string) => buildActivity({ isMeeting: true, occurredOn });
const july9 = buildMeeting('2026-07-09');
const july10 = buildMeeting('2026-07-10');
const november = buildMeeting('2026-11-03');
const january = buildMeeting('2027-01-05');
const MEETINGS = [july9, july10, november, january];

function getAttendance(options: ScoutOptions, attended: Activity[], activities = MEETINGS) {
  return getMeetingAttendance(
    addAttendances(buildScout({ joinDate: '2025-01-01', ...options }), attended),
    buildRuleContext(activities),
  );
}

test('the recent period starts the day after six months ago', () => {
  expect(getAttendance({}, [july9, july10]).recent).toEqual({ attendedCount: 1, meetingCount: 3 });
});

test('an outing is not a meeting', () => {
  const outing = buildActivity({ occurredOn: '2026-12-05' });
  const { recent } = getAttendance({}, [outing], [...MEETINGS, outing]);
  expect(recent).toEqual({ attendedCount: 0, meetingCount: 3 });
});

test('the period since the rank excludes the meeting at which it was earned', () => {
  const { sinceRank } = getAttendance({ ranks: { scout: '2026-11-03' } }, MEETINGS);
  expect(sinceRank).toMatchObject({ rank: { code: 'scout' }, attendedCount: 1, meetingCount: 1 });
});

test('a scout without a rank has no period since a rank', () => {
  expect(getAttendance({}, MEETINGS).sinceRank).toBeNull();
});

test('meetings before joining and after archiving are not missed', () => {
  const { recent } = getAttendance({ joinDate: '2026-11-03', archivedOn: '2026-12-01' }, [
    november,
  ]);
  expect(recent).toEqual({ attendedCount: 1, meetingCount: 1 });
});

test('without a join date, meetings count from the first one attended', () => {
  const { recent } = getAttendance({ joinDate: null }, [november]);
  expect(recent).toEqual({ attendedCount: 1, meetingCount: 2 });
});

test('a meeting that two leaders logged counts once', () => {
  const { recent } = getAttendance({}, [january], [january, buildMeeting(january.occurredOn)]);
  expect(recent).toEqual({ attendedCount: 1, meetingCount: 1 });
});
