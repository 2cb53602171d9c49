// Launch reads every check, so checks are stored as `{ [habitId]: [[date, xpAwarded, updatedAt]] }`,
// about a quarter of their size as records. A tombstone has a null `xpAwarded`.

export function encodeChecks(records) {
  const rowsByHabit = {};
  for (const { data, deleted, updatedAt } of records) {
    rowsByHabit[data.habitId] ??= [];
    rowsByHabit[data.habitId].push([data.date, deleted ? null : data.xpAwarded, updatedAt]);
  }
  return rowsByHabit;
}

export function decodeChecks(rowsByHabit) {
  return Object.entries(rowsByHabit).flatMap(([habitId, rows]) =>
    rows.map(([date, xpAwarded, updatedAt]) => ({
      type: 'habitCheck',
      updatedAt,
      deleted: xpAwarded === null,
      data: { habitId, date, xpAwarded },
    })),
  );
}
