import { getFocusArea } from '../store/focusAreas';
import { selectFocusAreas } from '../store/selectors';
import { useAccountState } from './useAccount';

export function useFocusArea(focusAreaId) {
  return getFocusArea(useAccountState(selectFocusAreas), focusAreaId);
}
