type WithLine = {line: string};

/** An empty `lines` selects every ship. */
export const filterByLines = <Ship extends WithLine>(
  ships: Ship[],
  lines: string[],
): Ship[] =>
  lines.length === 0 ? ships : ships.filter(({line}) => lines.includes(line));

export const toggleLine = (lines: string[], line: string): string[] =>
  lines.includes(line)
    ? lines.filter(other => other !== line)
    : [...lines, line];

/** Returns each line with its ship count, largest fleet first. */
export const listLines = (ships: WithLine[]) => {
  const shipCounts = new Map<string, number>();
  for (const {line} of ships) {
    shipCounts.set(line, (shipCounts.get(line) ?? 0) + 1);
  }
  return [...shipCounts]
    .map(([line, shipCount]) => ({line, shipCount}))
    .sort((a, b) => b.shipCount - a.shipCount || (a.line < b.line ? -1 : 1));
};
