/** Prints objects as aligned columns under their keys. */
export function printTable(rows) {
  const lines = [Object.keys(rows[0]), ...rows.map((row) => Object.values(row).map(String))];
  const widths = lines[0].map((_, column) =>
    Math.max(...lines.map((cells) => cells[column].length)),
  );

  for (const [first, ...others] of lines) {
    console.log(
      [
        first.padEnd(widths[0]),
        ...others.map((cell, index) => cell.padStart(widths[index + 1])),
      ].join('  '),
    );
  }
}
