import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { buildRecord } from '../support/records';
import { advanceTime, listPendingChanges, pressButton, renderApp } from '../support/renderApp';

const CANVAS_LAYOUT = { x: 0, y: 0, width: 400, height: 704 };

/** The map is symmetrical and fits at a scale of 1, so its origin is at (200, 300) on the canvas. */
const FAMILY_POINT = { x: 200, y: 150 };

function buildCategoryRecord(name, overrides) {
  const defaults = { parentId: null, x: 0, y: 0, collapsed: false, sortOrder: 0, colorIndex: 0 };
  return buildRecord('mapCategory', { ...defaults, id: name, name, ...overrides });
}

const RECORDS = [
  buildCategoryRecord('Family', { y: -150 }),
  buildCategoryRecord('Work', { y: 150, sortOrder: 1 }),
  buildCategoryRecord('Parents', { y: -80, parentId: 'Family', collapsed: true }),
  buildRecord('mapCircle', { id: 'Dad', label: 'Dad', categoryId: 'Parents', x: 90, y: -80 }),
  buildRecord('mapCircle', { id: 'Tom', label: 'Tom', categoryId: 'Work', x: 0, y: 80 }),
];

async function renderCanvas() {
  const services = await renderApp({ records: RECORDS, screen: 'PartnerMap' });
  fireEvent(screen.getByTestId('map-canvas'), 'layout', { nativeEvent: { layout: CANVAS_LAYOUT } });
  await advanceTime(0);
  return services;
}

async function renderOutline() {
  const services = await renderApp({ records: RECORDS, screen: 'PartnerMap' });
  await pressButton('Show as an outline');
  return services;
}

async function dragRight(start, endState = State.END) {
  const end = { x: start.x + 100, y: start.y };
  fireGestureHandler(getByGestureTestId('map-pan'), [
    { state: State.BEGAN, ...start },
    { state: State.ACTIVE, ...end },
    { state: State.ACTIVE, ...end },
    { state: endState, ...end },
  ]);
  await advanceTime(0);
}

async function pressButtons(...names) {
  for (const name of names) await pressButton(name);
}

async function submitName(name) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressButton('Save');
}

/** The list recycles its cells, so their order on screen is not their order in the tree. */
function getCellTop(element) {
  return element.props.style?.top ?? getCellTop(element.parent);
}

function listOutlineLabels() {
  return screen
    .getAllByRole('button', { name: /, (in |Empty|\d+ item)/ })
    .sort((first, second) => getCellTop(first) - getCellTop(second))
    .map(({ props }) => props.accessibilityLabel);
}

describe('canvas', () => {
  test('dragging a category moves its three-level branch, collapsed child included', async () => {
    const services = await renderCanvas();

    await dragRight(FAMILY_POINT);

    expect(listPendingChanges(services).map(({ data }) => [data.id, data.x])).toEqual([
      ['Family', 100],
      ['Parents', 100],
      ['Dad', 190],
    ]);
  });

  test('a cancelled drag saves nothing', async () => {
    const services = await renderCanvas();

    await dragRight(FAMILY_POINT, State.CANCELLED);

    expect(listPendingChanges(services)).toEqual([]);
  });

  test('dragging free space moves no item', async () => {
    const services = await renderCanvas();

    await dragRight({ x: 20, y: 20 });

    expect(listPendingChanges(services)).toEqual([]);
  });

  test('a long press opens the menu of a category', async () => {
    await renderCanvas();

    fireGestureHandler(getByGestureTestId('map-long-press'), [
      { state: State.BEGAN, ...FAMILY_POINT },
      { state: State.ACTIVE, ...FAMILY_POINT },
    ]);
    await advanceTime(0);

    expect(screen.getByRole('heading', { name: 'Family' })).toBeOnTheScreen();
  });
});

describe('empty state', () => {
  test('a starter fills the map', async () => {
    await renderApp({ screen: 'PartnerMap' });

    await pressButtons(/^What I want in a partner/, 'Show as an outline');

    expect(listOutlineLabels()).toContain('Honesty, in Values');
  });

  test('a blank map starts with one category', async () => {
    await renderApp({ screen: 'PartnerMap' });

    await pressButton(/^A blank map/);
    await submitName('Friends');

    await pressButton('Show as an outline');
    expect(listOutlineLabels()).toEqual(['Friends, Empty']);
  });
});

describe('outline', () => {
  test('lists the visible items in sortOrder', async () => {
    await renderOutline();

    expect(listOutlineLabels()).toEqual([
      'Family, 2 items',
      'Parents, in Family, 1 item, collapsed',
      'Work, 1 item',
      'Tom, in Work',
    ]);
  });

  test('adds a circle to the chosen category', async () => {
    await renderOutline();

    await pressButtons('Add', /^Circle/, 'Parents, Family');
    await submitName('Mum');

    expect(listOutlineLabels()).toContain('Mum, in Parents');
  });

  test('adds a subcategory', async () => {
    await renderOutline();

    await pressButtons(/^Work,/, 'Add a subcategory');
    await submitName('Clients');

    expect(listOutlineLabels()).toContain('Clients, in Work, Empty');
  });

  test('renames a category', async () => {
    await renderOutline();

    await pressButtons(/^Work,/, 'Rename');
    await submitName('Office');

    expect(listOutlineLabels()).toContain('Tom, in Office');
  });

  test.each([
    [' ', 'Give it a name.'],
    ['a'.repeat(31), 'Too long by 1 character.'],
  ])('refuses the name "%s"', async (name, expectedMessage) => {
    const services = await renderOutline();

    await pressButtons(/^Tom,/, 'Rename');
    await submitName(name);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(listPendingChanges(services)).toEqual([]);
  });

  test('collapses a category', async () => {
    await renderOutline();

    await pressButtons(/^Work,/, 'Collapse');

    expect(listOutlineLabels().at(-1)).toBe('Work, 1 item, collapsed');
  });

  test('reorders categories', async () => {
    await renderOutline();
    await pressButtons(/^Work,/, 'Reorder');

    fireEvent(screen.getByLabelText('Reorder Work'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await pressButton('Done');

    expect(listOutlineLabels()[0]).toBe('Work, 1 item');
  });

  test('moves a circle to another category', async () => {
    await renderOutline();

    await pressButtons(/^Tom,/, 'Move to…', 'Parents, Family');

    expect(listOutlineLabels()).toContain('Tom, in Parents');
  });

  test('moves the circles of a deleted category to Uncategorised', async () => {
    await renderOutline();

    await pressButtons(/^Work,/, 'Delete', /^Move circles to Uncategorised/);

    expect(listOutlineLabels()).toContain('Tom, in Uncategorised');
  });

  test('deletes a category with its circles', async () => {
    await renderOutline();

    await pressButtons(/^Work,/, 'Delete', /^Delete its circles too/);

    expect(listOutlineLabels()).toEqual([
      'Family, 2 items',
      'Parents, in Family, 1 item, collapsed',
    ]);
  });

  test('restores a deleted circle on Undo', async () => {
    const { snackbar } = await renderOutline();
    await pressButtons(/^Tom,/, 'Delete');

    await act(() => snackbar.show.mock.lastCall[0].action.onPress());

    expect(listOutlineLabels()).toContain('Tom, in Work');
  });
});
