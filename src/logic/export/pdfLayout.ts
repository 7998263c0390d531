import { greatest, max, sum } from 'd3-array';

/** The area of an A4 page that remains for the table, in points. */
export const TABLE_AREA_PT = { width: 530, height: 618 };
const ROW_HEIGHT_EM = 1.25;

const MAX_FONT_SIZE_PT = 10;
const MAX_ROW_HEIGHT_PT = 22;
const CHARACTER_WIDTH_EM = 0.56;
const CELL_PADDING_EM = 1;
const HEADER_ROW_COUNT = 3;
const BLOCK_COUNTS = [1, 2, 3];

export interface PdfLayout {
  /** The rows are split into blocks of this many, which stand side by side. */
  rowsPerBlock: number;
  fontSizePt: number;
  rowHeightPt: number;
  /** Each column's share of a block's width, from 0 to 1. */
  columnShares: number[];
}

/** The layout with the largest type in which all `rows` fit on one page. Header labels wrap between words. */
export function computePdfLayout(labels: readonly string[], rows: readonly (readonly string[])[]): PdfLayout {
  const columnWidthsEm = labels.map((label, index) => {
    const texts = [...label.split(' '), ...rows.map((row) => row[index] ?? '')];
    const characterCount = Math.max(max(texts, (text) => text.length) ?? 0, label.length / HEADER_ROW_COUNT);
    return characterCount * CHARACTER_WIDTH_EM + CELL_PADDING_EM;
  });
  const blockWidthEm = sum(columnWidthsEm);

  function createLayout(blockCount: number): PdfLayout {
    const rowsPerBlock = Math.max(1, Math.ceil(rows.length / blockCount));
    const rowHeightPt = Math.min(MAX_ROW_HEIGHT_PT, TABLE_AREA_PT.height / (rowsPerBlock + HEADER_ROW_COUNT));
    const totalWidthEm = blockCount * blockWidthEm + (blockCount - 1);
    return {
      rowsPerBlock,
      rowHeightPt,
      fontSizePt: Math.min(MAX_FONT_SIZE_PT, rowHeightPt / ROW_HEIGHT_EM, TABLE_AREA_PT.width / totalWidthEm),
      columnShares: columnWidthsEm.map((widthEm) => widthEm / blockWidthEm),
    };
  }

  return greatest(BLOCK_COUNTS.map(createLayout), (layout) => layout.fontSizePt) ?? createLayout(1);
}
