import { buildMapTree } from '@daystone/domain/partnerMap';
import { useShallow } from 'zustand/react/shallow';
import { selectMapCategories, selectMapCircles } from '../store/partnerMap';
import { useAccountState } from './useAccount';

/**
 * Returns the root nodes of the partner map. The shallow comparison keeps the server's confirmation
 * of one drag from rendering during the next.
 */
export function useMapTree() {
  const categories = useAccountState(useShallow(selectMapCategories));
  const circles = useAccountState(useShallow(selectMapCircles));
  return buildMapTree({ categories, circles });
}
