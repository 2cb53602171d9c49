import { selectLatestSession } from '../store/deepWorkSessions';
import { getFocusArea } from '../store/focusAreas';
import { selectActiveFocusAreas, selectFocusAreas } from '../store/selectors';
import { useAccountState } from './useAccount';

export function useFocusArea(focusAreaId) {
  return getFocusArea(useAccountState(selectFocusAreas), focusAreaId);
}

/** Returns the active focus areas, and the selected one even if it is archived. */
export function useSelectableFocusAreas(selectedId) {
  return useAccountState(selectFocusAreas).filter(
    ({ id, archived }) => !archived || id === selectedId,
  );
}

/** Returns the id of the last focus area used, or of the first active one; undefined with none. */
export function useDefaultFocusAreaId() {
  const focusAreas = useAccountState(selectActiveFocusAreas);
  const latestId = useAccountState((state) => selectLatestSession(state)?.focusAreaId);
  return (focusAreas.find(({ id }) => id === latestId) ?? focusAreas[0])?.id;
}
