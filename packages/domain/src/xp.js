export const DEFAULT_HABIT_XP = 10;
export const XP_PER_LEVEL = 500;

export function calculateLevel(xpTotal) {
  return Math.floor(xpTotal / XP_PER_LEVEL) + 1;
}

/** `fraction` is the share of the current level that `xpTotal` has completed, from 0 to 1. */
export function calculateLevelProgress(xpTotal) {
  const xpInLevel = xpTotal % XP_PER_LEVEL;
  return {
    level: calculateLevel(xpTotal),
    xpToNextLevel: XP_PER_LEVEL - xpInLevel,
    fraction: xpInLevel / XP_PER_LEVEL,
  };
}
