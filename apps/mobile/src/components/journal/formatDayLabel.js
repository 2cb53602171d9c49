/** Matches the page headings of the companion paper journal. */
export function formatDayLabel({ chapter, dayNumber }) {
  return `Chapter ${chapter.number} · Day ${dayNumber}`;
}
