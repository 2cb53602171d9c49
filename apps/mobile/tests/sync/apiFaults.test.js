import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { range } from 'es-toolkit';
import { API_DIRECTORY, setUpApiServer } from './support/apiServer';
import { addHabit, checkHabit, fetchXpTotal } from './support/habits';
import { openPhone } from './support/phone';

const HABIT_COUNT = 20;
const server = setUpApiServer();
const childProcesses = [];

afterEach(() => childProcesses.splice(0).forEach((child) => child.kill('SIGKILL')));

/** Starts the production entry point on the database of `server`. */
async function startProductionApi() {
  const child = spawn(process.execPath, ['src/server.js'], {
    cwd: API_DIRECTORY,
    env: {
      DATABASE_URL: server.databaseUrl,
      AUTH_SECRET: 'a-secret-that-is-only-used-by-this-test',
      SMTP_URL: 'smtp://127.0.0.1:1025',
      MAIL_FROM: 'hello@example.com',
      HOST: '127.0.0.1',
      PORT: '0',
    },
  });
  childProcesses.push(child);
  const [firstLogLine] = await once(createInterface(child.stdout), 'line');
  return { child, apiUrl: firstLogLine.match(/http:[^"]+/)[0] };
}

async function addAndCheckHabits(phone, habitCount) {
  for (const index of range(habitCount)) {
    await checkHabit(phone, await addHabit(phone, `Habit ${index}`));
    await Promise.allSettled([phone.synchronize()]);
  }
}

test('killing the API during a stream of syncs loses and doubles no check', async () => {
  const { child, apiUrl } = await startProductionApi();
  const phone = await openPhone({ apiUrl }, await server.createMember());
  // The API logs each request as it arrives, so this kills it while the eighth is in progress.
  child.stdout.on('data', () => phone.requests.length >= 8 && child.kill('SIGKILL'));
  await addAndCheckHabits(phone, HABIT_COUNT);
  expect(phone.getState().pendingCount).toBeGreaterThan(0);

  phone.apiUrl = (await startProductionApi()).apiUrl;
  await phone.synchronize();

  expect(await fetchXpTotal(phone)).toBe(200);
});

test('two API processes on one database count each check once', async () => {
  const member = await server.createMember();
  const phones = [
    await openPhone(server, member),
    await openPhone(await startProductionApi(), member),
  ];

  await Promise.all(phones.map((phone) => addAndCheckHabits(phone, HABIT_COUNT / 2)));

  expect(await fetchXpTotal(phones[0])).toBe(200);
});

test('the API exits with status 0 on SIGTERM', async () => {
  const { child, apiUrl } = await startProductionApi();
  await openPhone({ apiUrl }, await server.createMember());

  child.kill('SIGTERM');

  const [exitCode] = await once(child, 'exit');
  expect(exitCode).toBe(0);
});
