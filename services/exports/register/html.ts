/** User text reaches the register only through renderText, which escapes it. */

export type Cell = string | number;

export interface Column {
  label: string;
  widthPercent: number;
  isCentered?: boolean;
}

export function renderText(
  tagName: string,
  text: Cell,
  className = "",
): string {
  const escapedText = String(text).replace(
    /[&<>]/g,
    (character) => `&#${character.charCodeAt(0)};`,
  );
  return `<${tagName} class="${className}">${escapedText}</${tagName}>`;
}

function renderRow(
  tagName: "th" | "td",
  columns: Column[],
  cells: Cell[],
): string {
  const renderedCells = cells.map((cell, index) =>
    renderText(tagName, cell, columns[index].isCentered ? "centered" : ""),
  );
  return `<tr>${renderedCells.join("")}</tr>`;
}

/** Returns an empty string if there are no `rows`. */
export function renderTableSection(
  title: string,
  columns: Column[],
  rows: Cell[][],
  className = "",
): string {
  if (rows.length === 0) {
    return "";
  }
  const labels = columns.map(({ label }) => label);
  return [
    `<section class="${className}">`,
    renderText("h2", title),
    "<table>",
    ...columns.map(
      ({ widthPercent }) => `<col style="width: ${widthPercent}%">`,
    ),
    `<thead>${renderRow("th", columns, labels)}</thead>`,
    "<tbody>",
    ...rows.map((row) => renderRow("td", columns, row)),
    "</tbody></table></section>",
  ].join("\n");
}
