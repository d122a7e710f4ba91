import { buildActivity, buildId } from '@test/sharing/recordBuilders';
import { SimulatedPhone, type MergeAnswers } from '@test/sharing/SimulatedPhone';
import { summarizeMerge } from './mergeSummary';

const [MAYA, LUIS, BEN] = [buildId(1), buildId(2), buildId(3)];

/** Both phones start with Maya, who has Cooking, and Luis. Only the receiver has Ben. */
function summarizeEdits(editSender: (sender: SimulatedPhone) => void, answers?: MergeAnswers) {
  const [sender, receiver] = [new SimulatedPhone(), new SimulatedPhone()];
  sender.addScout(MAYA);
  sender.addScout(LUIS);
  sender.completeBadge(MAYA, 'cooking');
  receiver.mergeFrom(sender);
  receiver.addScout(BEN);
  editSender(sender);
  const { troop } = receiver;
  receiver.mergeFrom(sender, answers);
  return summarizeMerge(troop, receiver.troop, sender.exportSnapshot());
}

test('additions, removals and edits are counted for each changed scout', () => {
  const { changedScouts } = summarizeEdits((sender) => {
    sender.completeBadge(MAYA, 'hiking');
    sender.completeBadge(MAYA, 'camping');
    sender.resetBadge(MAYA, 'cooking');
    sender.editScout(MAYA, { patrol: 'Otter' });
  });

  expect(changedScouts).toMatchObject([
    {
      scout: { id: MAYA },
      isAdded: false,
      addedBadgeCount: 2,
      removedRecordCount: 1,
      changedFields: ['patrol'],
    },
  ]);
});

test('a merged duplicate is told apart from a deleted scout', () => {
  const duplicateSummary = summarizeEdits((sender) => sender.mergeDuplicateScouts(MAYA, LUIS));
  const deletionSummary = summarizeEdits((sender) => sender.deleteScout(LUIS));

  expect(duplicateSummary.removedScouts).toMatchObject([{ isDuplicate: true }]);
  expect(deletionSummary.removedScouts).toMatchObject([{ isDuplicate: false }]);
});

test('a new activity is counted', () => {
  const summary = summarizeEdits((sender) =>
    sender.commitChanges({ activities: [buildActivity()] }),
  );

  expect(summary.changedActivityCount).toBe(1);
});

test('a kept scout is unchanged, and counts as received so that sharing back restores it', () => {
  expect(summarizeEdits((sender) => sender.deleteScout(LUIS), { shouldKeep: true })).toEqual({
    changedScouts: [],
    removedScouts: [],
    changedActivityCount: 0,
    receivedScoutIds: [MAYA, LUIS],
  });
});
