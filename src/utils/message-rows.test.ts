import { buildMessage } from '@test/builders/chat';

import { buildMessageRows } from './message-rows';

const userId = 'user-1';

function buildRows(sources: Partial<Parameters<typeof buildMessageRows>[0]>) {
  const defaults = { history: [], queue: [], userId, peerReadAt: undefined, today: '2027-04-16' };
  return buildMessageRows({ ...defaults, ...sources });
}

/** Takes instants from oldest to newest, and returns messages in the API's opposite order. */
function buildHistory(senderId: string, ...instants: string[]) {
  return instants.map((createdAt) => buildMessage({ senderId, createdAt })).reverse();
}

test('lists the history from oldest to newest, and then the queue', () => {
  const history = [buildMessage({ text: 'Second' }), buildMessage({ text: 'First' })];

  const rows = buildRows({ history, queue: [buildMessage({ text: 'Queued' })] });

  expect(rows.map(({ text }) => text)).toEqual(['First', 'Second', 'Queued']);
});

test('shows a stored message once while its acknowledgement is outstanding', () => {
  const message = buildMessage({ senderId: userId });

  expect(buildRows({ history: [message], queue: [message] })).toMatchObject([{ status: 'sent' }]);
});

test('marks own messages as read up to and including peerReadAt', () => {
  const history = buildHistory(userId, '2027-04-15T05:00:00Z', '2027-04-15T05:00:00.001Z');

  const rows = buildRows({ history, peerReadAt: '2027-04-15T05:00:00Z' });

  expect(rows.map(({ status }) => status)).toEqual(['read', 'sent']);
});

test('starts a new day at midnight in Muscat', () => {
  const instants = ['2027-04-15T19:58:00Z', '2027-04-15T19:59:00Z', '2027-04-15T20:00:00Z'];

  const rows = buildRows({ history: buildHistory('owner-1', ...instants) });

  expect(rows.map(({ isFirstOfDay }) => isFirstOfDay)).toEqual([true, false, true]);
});

test("groups a sender's messages of the same minute", () => {
  const instants = ['2027-04-15T05:00:01Z', '2027-04-15T05:00:59Z', '2027-04-15T05:01:00Z'];

  const rows = buildRows({ history: buildHistory('owner-1', ...instants) });

  expect(rows.map(({ isLastOfGroup }) => isLastOfGroup)).toEqual([false, true, true]);
});
