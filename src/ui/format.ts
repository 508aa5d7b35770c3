/** "1 Frage", "3 Fragen". */
export function formatCount(count: number, singular: string, plural: string): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "72 %", with a no-break space. */
export function formatPercent(percent: number): string {
  return `${percent}\u00A0%`;
}
