import { buildIdentity } from '@daystone/domain/identity';
import { memoizeByIdentity } from '../utils/memoizeByIdentity';
import { selectRecords } from './selectors';

const buildCachedIdentity = memoizeByIdentity(buildIdentity);

export function selectIdentity(state) {
  return buildCachedIdentity(selectRecords(state, 'identitySection'));
}

/** Returns the change that links the building pattern `patternId` to the habit `habitId`. */
export function buildPatternLinkChange(state, { patternId, habitId }) {
  const value = selectIdentity(state).building.map((pattern) =>
    pattern.id === patternId ? { ...pattern, habitId } : pattern,
  );
  return { type: 'identitySection', data: { section: 'building', value } };
}
