// `editor` is the object that useMapEditor returns.

import { MAX_MAP_ITEMS } from '@daystone/domain/limits';
import { countMapItems, listCategories, listPath } from '@daystone/domain/partnerMap';
import { buildAddCategoryChanges, buildAddCircleChanges } from '@daystone/domain/partnerMapChanges';
import { randomUUID } from 'expo-crypto';

const LIMIT_NOTICE_THRESHOLD = 0.9 * MAX_MAP_ITEMS;

export function isMapFull({ roots }) {
  return countMapItems(roots) >= MAX_MAP_ITEMS;
}

/** Returns a menu message once the map is near its item limit, and otherwise null. */
export function getLimitNotice(editor) {
  if (isMapFull(editor))
    return `Your map is full at ${MAX_MAP_ITEMS} items. Delete one to add another.`;
  const itemCount = countMapItems(editor.roots);
  return itemCount >= LIMIT_NOTICE_THRESHOLD
    ? `Your map has ${itemCount} of ${MAX_MAP_ITEMS} items.`
    : null;
}

/** Returns one menu action per category, with its ancestors as the subtitle. */
export function buildCategoryActions(categories, onSelect) {
  return categories.map((category) => ({
    title: category.name,
    subtitle: listPath(category.parent)
      .map(({ name }) => name)
      .join(' › '),
    icon: 'folder-outline',
    onPress: () => onSelect(category),
  }));
}

/** `parent` is null for a top-level category. */
export function promptForCategory(editor, parent) {
  editor.showNamePrompt({
    title: parent ? 'New subcategory' : 'New category',
    placeholder: 'Family, mentors, values…',
    hint: parent ? `It goes under ${parent.name}.` : 'A category groups your circles.',
    onSubmit: (name) =>
      editor.commitChanges(
        buildAddCategoryChanges(editor.roots, { id: randomUUID(), name, parent }),
      ),
  });
}

export function promptForCircle(editor, parent) {
  editor.showNamePrompt({
    title: 'New circle',
    placeholder: 'A person or a quality',
    hint: `It goes under ${parent.name}.`,
    onSubmit: (name) =>
      editor.commitChanges(buildAddCircleChanges(editor.roots, { id: randomUUID(), name, parent })),
  });
}

function chooseCircleCategory(editor, categories) {
  if (categories.length === 1) {
    promptForCircle(editor, categories[0]);
    return;
  }
  const actions = buildCategoryActions(categories, (parent) => promptForCircle(editor, parent));
  editor.showMenu({ title: 'Add a circle to…', actions });
}

export function showAddMenu(editor) {
  const categories = listCategories(editor.roots);
  editor.showMenu({
    title: 'Add to your map',
    message: getLimitNotice(editor),
    actions: [
      categories.length > 0 && {
        title: 'Circle',
        subtitle: 'A person or a quality',
        icon: 'ellipse-outline',
        isDisabled: isMapFull(editor),
        onPress: () => chooseCircleCategory(editor, categories),
      },
      {
        title: 'Category',
        subtitle: 'A new branch from the centre',
        icon: 'git-branch-outline',
        isDisabled: isMapFull(editor),
        onPress: () => promptForCategory(editor, null),
      },
    ],
  });
}
