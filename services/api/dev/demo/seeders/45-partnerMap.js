import { randomUUID } from 'node:crypto';
import { MAX_MAP_ITEMS, TEXT_LIMITS } from '@daystone/domain/limits';
import { MAP_COLOR_COUNT } from '@daystone/domain/partnerMap';
import { chunk, range } from 'es-toolkit';
import { fitText, insertSyncedRows } from '../seederSupport.js';

export const name = 'partnerMap';

const LONG_TEXT_SPREAD = 1.3;
const GRID_COLUMN_COUNT = 20;
const GRID_SPACING = 110;

const DEMO_MAP = [
  {
    name: 'Family',
    x: -77,
    y: -165,
    circles: { Wife: [-137, -264], Dad: [-35, -276], Brother: [-143, -76] },
  },
  { name: 'Mentors', x: 87, y: -116, circles: { Coach: [73, -232], 'Old boss': [143, -18] } },
  {
    name: 'Training',
    x: -55,
    y: 124,
    circles: { 'Gym partner': [-131, 214], 'Run club': [-9, 236] },
  },
  {
    name: 'Work',
    x: 97,
    y: 144,
    collapsed: true,
    circles: { Priya: [205, 110], Tom: [200, 205], Accountant: [100, 270], Dan: [195, 300] },
  },
];

/** Returns one branch of MAX_MAP_ITEMS items: a root, and a subcategory for each row of a grid. */
function buildFullMap() {
  const getPosition = (index) => [
    ((index % GRID_COLUMN_COUNT) - GRID_COLUMN_COUNT / 2) * GRID_SPACING,
    (Math.floor(index / GRID_COLUMN_COUNT) + 2) * GRID_SPACING,
  ];
  const subcategories = chunk(range(MAX_MAP_ITEMS - 1), GRID_COLUMN_COUNT).map(
    ([first, ...others], rowIndex) => {
      const [x, y] = getPosition(first);
      const circles = Object.fromEntries(
        others.map((index) => [`Person ${index}`, getPosition(index)]),
      );
      return { name: `Group ${rowIndex + 1}`, x, y, circles };
    },
  );
  return [{ name: 'Everyone', x: 0, y: GRID_SPACING, circles: {}, subcategories }];
}

/** Lists one `{ category, circles }` of rows for each of `templates` and their subcategories. */
function buildRows(templates, { parentId, profile }) {
  const spread = profile.hasLongTexts ? LONG_TEXT_SPREAD : 1;
  const buildItem = (x, y) => ({
    id: randomUUID(),
    x: Math.round(x * spread),
    y: Math.round(y * spread),
  });
  const fitName = (text) => fitText(text, TEXT_LIMITS.mapItemName, profile);

  return templates.flatMap((template, sortOrder) => {
    const category = {
      ...buildItem(template.x, template.y),
      parentId,
      name: fitName(template.name),
      collapsed: template.collapsed ?? false,
      sortOrder,
      colorIndex: sortOrder % MAP_COLOR_COUNT,
    };
    const circles = Object.entries(template.circles).map(([label, [x, y]]) => ({
      ...buildItem(x, y),
      categoryId: category.id,
      label: fitName(label),
    }));
    return [
      { category, circles },
      ...buildRows(template.subcategories ?? [], { parentId: category.id, profile }),
    ];
  });
}

/** `profile.hasFullMap` selects the largest map instead of the demo one. */
export async function seedMember(trx, { user, profile }) {
  const rows = buildRows(profile.hasFullMap ? buildFullMap() : DEMO_MAP, {
    parentId: null,
    profile,
  });
  await insertSyncedRows(trx, {
    table: 'map_categories',
    user,
    rows: rows.map(({ category }) => category),
  });
  await insertSyncedRows(trx, {
    table: 'map_circles',
    user,
    rows: rows.flatMap(({ circles }) => circles),
  });
}
