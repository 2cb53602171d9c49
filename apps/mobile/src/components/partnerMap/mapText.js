import { countDescendants, isCategory } from '@daystone/domain/partnerMap';
import { formatCount } from '../../utils/formatNumbers';

export function formatItemCount(category) {
  const count = countDescendants(category);
  return count === 0 ? 'Empty' : formatCount(count, 'item');
}

/** Returns what a screen reader says for `node`. */
export function describeNode(node) {
  const parts = [
    node.name,
    node.parent && `in ${node.parent.name}`,
    isCategory(node) && formatItemCount(node),
    node.data.collapsed && 'collapsed',
  ];
  return parts.filter(Boolean).join(', ');
}
