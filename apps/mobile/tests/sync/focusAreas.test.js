import { createStarterAreasIfNone, saveFocusArea } from '../../src/store/focusAreas';
import { selectFocusAreas } from '../../src/store/selectors';
import { setUpApiServer } from './support/apiServer';
import { openPhone } from './support/phone';

const server = setUpApiServer();

test('first use on an offline second phone keeps a starter area renamed on the first', async () => {
  const member = await server.createMember();
  const [firstPhone, secondPhone] = [
    await openPhone(server, member),
    await openPhone(server, member),
  ];
  await createStarterAreasIfNone(firstPhone.account);
  const [business] = selectFocusAreas(firstPhone.getState());
  await saveFocusArea(firstPhone.account, { ...business, name: 'Bakery' });
  await firstPhone.synchronize();

  await createStarterAreasIfNone(secondPhone.account);
  await secondPhone.synchronize();

  const names = selectFocusAreas(secondPhone.getState()).map(({ name }) => name);
  expect(names).toEqual(['Bakery', 'Study', 'Writing']);
});
