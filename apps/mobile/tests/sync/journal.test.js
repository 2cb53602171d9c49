import { DAY_MS } from '@daystone/domain/dates';
import { delay } from 'es-toolkit';
import { selectEntry } from '../../src/store/journal';
import {
  discardRecoveredText,
  openDraft,
  saveDraft,
  selectConflicts,
  selectRejectedDrafts,
} from '../../src/store/journalDrafts';
import { setUpApiServer } from './support/apiServer';
import { getToday } from './support/habits';
import { openPhone } from './support/phone';

const server = setUpApiServer();
const today = getToday();

afterEach(() => jest.restoreAllMocks());

/** Opens today's entry and returns a function that autosaves a body, later than any before it. */
function openEditor(phone) {
  const draft = openDraft(phone.getState(), today);
  return async (body) => {
    await delay(2);
    await saveDraft(phone.account, { ...draft, body });
  };
}

function writeEntry(phone, body) {
  return openEditor(phone)(body);
}

async function synchronizeAll(phones) {
  for (const phone of [...phones, ...phones]) await phone.synchronize();
}

/** Opens two phones of one member, on which today's entry reads "Ran". */
async function openTwoPhones() {
  const member = await server.createMember();
  const phones = [await openPhone(server, member), await openPhone(server, member)];
  await writeEntry(phones[0], 'Ran');
  await synchronizeAll(phones);
  return phones;
}

function readBodies(phone) {
  const state = phone.getState();
  return {
    entry: selectEntry(state, today)?.body,
    offered: [...selectConflicts(state), ...selectRejectedDrafts(state)].map(({ body }) => body),
  };
}

describe.each([
  ['the earlier phone syncs first', (phones) => phones],
  ['the later phone syncs first', (phones) => [...phones].reverse()],
])('when %s', (_, orderPhones) => {
  test('both phones get the later edit as the entry and are offered the other', async () => {
    const phones = await openTwoPhones();
    await writeEntry(phones[0], 'Ran\nCalled Dad');
    await writeEntry(phones[1], 'Ran\nRead');

    await synchronizeAll(orderPhones(phones));

    const expected = { entry: 'Ran\nRead', offered: ['Ran\nCalled Dad'] };
    expect(phones.map(readBodies)).toEqual([expected, expected]);
  });

  test('an edit that is continued after a relaunch is offered once', async () => {
    const phones = await openTwoPhones();
    await writeEntry(phones[0], 'Ran\nCalled');
    await phones[0].relaunch();
    await writeEntry(phones[0], 'Ran\nCalled Dad');
    await writeEntry(phones[1], 'Ran\nRead');

    await synchronizeAll(orderPhones(phones));

    expect(readBodies(phones[1])).toEqual({ entry: 'Ran\nRead', offered: ['Ran\nCalled Dad'] });
  });

  test('typing on in an open editor keeps the text that arrived meanwhile', async () => {
    const phones = await openTwoPhones();
    const autosave = openEditor(phones[0]);
    await autosave('Ran\nCalled');
    await writeEntry(phones[1], 'Ran\nRead');
    await synchronizeAll(orderPhones(phones));

    await autosave('Ran\nCalled Dad');
    await synchronizeAll(phones);

    expect(readBodies(phones[1])).toEqual({ entry: 'Ran\nCalled Dad', offered: ['Ran\nRead'] });
  });

  test('a deletion keeps writing that it had not seen', async () => {
    const phones = await openTwoPhones();
    await writeEntry(phones[0], 'Ran\nCalled Dad');
    await writeEntry(phones[1], '');

    await synchronizeAll(orderPhones(phones));

    expect(readBodies(phones[0])).toEqual({ entry: undefined, offered: ['Ran\nCalled Dad'] });
  });
});

test('a draft inherits baseUpdatedAt and draftId from a queued edit', async () => {
  const [phone] = await openTwoPhones();
  const draft = { ...openDraft(phone.getState(), today), body: 'Ran far' };
  await saveDraft(phone.account, draft);

  await phone.relaunch();

  expect(openDraft(phone.getState(), today)).toEqual(draft);
});

test('a draft inherits nothing from a confirmed edit', async () => {
  const [phone] = await openTwoPhones();
  await writeEntry(phone, 'Ran far');
  await phone.synchronize();
  const [{ updatedAt, changes }] = phone.requests.at(-1).mutations;

  const draft = openDraft(phone.getState(), today);

  expect(draft.baseUpdatedAt).toBe(updatedAt);
  expect(draft.draftId).not.toBe(changes[0].data.draftId);
});

test('offline autosaves are sent as one edit', async () => {
  const [phone] = await openTwoPhones();
  const autosave = openEditor(phone);
  await autosave('Ran f');
  await autosave('Ran far');

  await phone.synchronize();

  expect(phone.requests.at(-1).mutations).toMatchObject([
    { changes: [{ data: { body: 'Ran far' } }] },
  ]);
});

test('phones that take turns cause no conflict', async () => {
  const phones = await openTwoPhones();

  await writeEntry(phones[1], 'Ran\nRead');
  await synchronizeAll(phones);

  expect(readBodies(phones[0])).toEqual({ entry: 'Ran\nRead', offered: [] });
});

test('a lost response causes no conflict', async () => {
  const [, phone] = await openTwoPhones();
  await writeEntry(phone, 'Ran far');
  await phone.synchronizeWithLostResponse();
  await phone.relaunch();

  await writeEntry(phone, 'Ran far and fast');
  await phone.synchronize();

  expect(readBodies(phone)).toEqual({ entry: 'Ran far and fast', offered: [] });
});

test('a conflict that is discarded on one phone leaves the other', async () => {
  const phones = await openTwoPhones();
  await writeEntry(phones[0], 'Called Dad');
  await writeEntry(phones[1], 'Read');
  await synchronizeAll(phones);

  await discardRecoveredText(phones[0].account, selectConflicts(phones[0].getState())[0]);
  await synchronizeAll(phones);

  expect(readBodies(phones[1])).toEqual({ entry: 'Read', offered: [] });
});

test('each rejected draft of one date is kept', async () => {
  const [phone] = await openTwoPhones();
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 2 * DAY_MS);
  await writeEntry(phone, 'Ran\nCalled Dad');
  await phone.synchronize();

  await writeEntry(phone, 'Ran\nRead');
  await phone.synchronize();

  expect(readBodies(phone)).toEqual({ entry: 'Ran', offered: ['Ran\nCalled Dad', 'Ran\nRead'] });
});

test('a rejected draft is no longer kept once it is saved again', async () => {
  const [phone] = await openTwoPhones();
  const autosave = openEditor(phone);
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 2 * DAY_MS);
  await autosave('Ran far');
  await phone.synchronize();
  clock.mockRestore();

  await autosave('Ran far');
  await phone.synchronize();

  expect(readBodies(phone)).toEqual({ entry: 'Ran far', offered: [] });
});
