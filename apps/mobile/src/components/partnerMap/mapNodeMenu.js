// `editor` is the object that useMapEditor returns. A builder returns false when its action does not
// apply to the node, and ActionSheet skips it.

import {
  isCategory,
  isUncategorised,
  listCircles,
  listMoveTargets,
  listSubcategories,
  UNCATEGORISED,
} from '@daystone/domain/partnerMap';
import {
  buildCollapseChanges,
  buildDeleteChanges,
  buildRenameChanges,
  buildReparentChanges,
} from '@daystone/domain/partnerMapChanges';
import { noop } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { formatCount } from '../../utils/formatNumbers';
import {
  buildCategoryActions,
  getLimitNotice,
  isMapFull,
  promptForCategory,
  promptForCircle,
} from './mapAddMenu';

export function toggleCollapsed(editor, category) {
  editor.commitChanges(buildCollapseChanges(category, !category.data.collapsed));
}

function deleteNode(editor, node, options) {
  return editor.commitChanges(buildDeleteChanges(editor.roots, { node, ...options }));
}

async function deleteCircle(editor, circle) {
  if (!(await deleteNode(editor, circle))) return;
  // A deletion is final, so Undo creates the circle again under a new id.
  const restoration = { type: circle.type, data: { ...circle.data, id: randomUUID() } };
  editor.snackbar.show({
    text: `Deleted “${circle.name}”.`,
    action: { label: 'Undo', onPress: () => editor.commitChanges([restoration]) },
  });
}

function showDeleteMenu(editor, category) {
  const circleCount = listCircles(category).length;
  const hasSubcategories = listSubcategories(editor.roots, category).length > 0;
  const circleText =
    circleCount > 0 ? `It has ${formatCount(circleCount, 'circle')}.` : 'It has no circles.';

  editor.showMenu({
    title: `Delete “${category.name}”?`,
    message: hasSubcategories ? `${circleText} Its subcategories move up a level.` : circleText,
    actions: [
      circleCount > 0 &&
        !isUncategorised(category) && {
          title: `Move circles to ${UNCATEGORISED.name}`,
          subtitle: 'Only the category is deleted',
          icon: 'file-tray-outline',
          onPress: () => deleteNode(editor, category, { shouldKeepCircles: true }),
        },
      {
        title: circleCount > 0 ? 'Delete its circles too' : 'Delete it',
        subtitle: 'This can’t be undone',
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => deleteNode(editor, category),
      },
      // The last row opens where Delete was, so it receives the second tap of a double tap.
      { title: 'Keep it', icon: 'arrow-undo-outline', onPress: noop },
    ],
  });
}

function buildDeleteAction(editor, node) {
  const onPress = () =>
    isCategory(node) ? showDeleteMenu(editor, node) : deleteCircle(editor, node);
  return { title: 'Delete', icon: 'trash-outline', isDestructive: true, onPress };
}

function buildRenameAction(editor, node) {
  const prompt = {
    title: isCategory(node) ? 'Rename category' : 'Rename circle',
    initialName: node.name,
    onSubmit: (name) => editor.commitChanges(buildRenameChanges(node, name)),
  };
  return { title: 'Rename', icon: 'create-outline', onPress: () => editor.showNamePrompt(prompt) };
}

function buildMoveAction(editor, node) {
  const moveTo = (parent) =>
    editor.commitChanges(buildReparentChanges(editor.roots, { node, parent }));
  const actions = buildCategoryActions(listMoveTargets(editor.roots, node), moveTo);
  if (isCategory(node) && node.parent) {
    actions.unshift({
      title: 'Top level',
      icon: 'person-circle-outline',
      onPress: () => moveTo(null),
    });
  }
  const onPress = () => editor.showMenu({ title: `Move “${node.name}” to…`, actions });
  return actions.length > 0 && { title: 'Move to…', icon: 'arrow-redo-outline', onPress };
}

function buildCollapseAction(editor, category) {
  const isCollapsed = category.data.collapsed;
  return (
    category.children.length > 0 && {
      title: isCollapsed ? 'Expand' : 'Collapse',
      icon: isCollapsed ? 'expand-outline' : 'contract-outline',
      onPress: () => toggleCollapsed(editor, category),
    }
  );
}

function buildReorderAction(editor, { parent }) {
  const onPress = () => editor.navigation.navigate('ReorderCategories', { parentId: parent?.id });
  return (
    listSubcategories(editor.roots, parent).length > 1 && {
      title: 'Reorder',
      icon: 'swap-vertical-outline',
      onPress,
    }
  );
}

function buildAddCircleAction(editor, category) {
  const onPress = () => promptForCircle(editor, category);
  return {
    title: 'Add a circle',
    icon: 'add-circle-outline',
    isDisabled: isMapFull(editor),
    onPress,
  };
}

function buildAddSubcategoryAction(editor, category) {
  const onPress = () => promptForCategory(editor, category);
  return {
    title: 'Add a subcategory',
    icon: 'git-branch-outline',
    isDisabled: isMapFull(editor),
    onPress,
  };
}

function listActionBuilders(node) {
  if (!isCategory(node)) return [buildRenameAction, buildMoveAction, buildDeleteAction];
  if (isUncategorised(node)) return [buildCollapseAction, buildDeleteAction];
  return [
    buildAddCircleAction,
    buildAddSubcategoryAction,
    buildRenameAction,
    buildCollapseAction,
    buildReorderAction,
    buildMoveAction,
    buildDeleteAction,
  ];
}

export function showNodeMenu(editor, node) {
  editor.showMenu({
    title: node.name,
    message: isCategory(node) && getLimitNotice(editor),
    actions: listActionBuilders(node).map((buildAction) => buildAction(editor, node)),
  });
}
