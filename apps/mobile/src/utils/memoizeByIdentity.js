import { memoize } from 'es-toolkit';

/** Caches the result of `compute` for as long as its single object argument is alive. */
export function memoizeByIdentity(compute) {
  return memoize(compute, { cache: new WeakMap() });
}
