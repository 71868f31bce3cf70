import {
  AlignmentType,
  Document,
  Footer,
  HeadingLevel,
  Packer,
  PageNumber,
  Paragraph,
  TextRun,
} from 'docx';

// Word measures type in half-points and distances in twentieths of a point.
const BODY_SIZE = 24;
const BODY_FONT = { ascii: 'Times New Roman', hAnsi: 'Times New Roman', eastAsia: '宋体' };
const HEADING_RUN = { font: { ...BODY_FONT, eastAsia: '黑体' }, bold: true, color: '000000' };
const TWO_CHARACTER_INDENT = 480;

const DEFAULT_STYLES = {
  document: { run: { font: BODY_FONT, size: BODY_SIZE }, paragraph: { spacing: { line: 360 } } },
  title: { run: { ...HEADING_RUN, size: 40 }, paragraph: { spacing: { after: 360 } } },
  heading1: { run: { ...HEADING_RUN, size: BODY_SIZE }, paragraph: { spacing: { before: 200 } } },
};

const PARAGRAPH_OPTIONS_BY_STYLE = {
  title: { heading: HeadingLevel.TITLE, alignment: AlignmentType.CENTER },
  heading: { heading: HeadingLevel.HEADING_1, keepNext: true },
  paragraph: { indent: { firstLine: TWO_CHARACTER_INDENT }, alignment: AlignmentType.JUSTIFIED },
  line: {},
  signature: { alignment: AlignmentType.RIGHT, spacing: { before: 280 }, keepNext: true },
};

function createFooter() {
  const children = ['第 ', PageNumber.CURRENT, ' 页，共 ', PageNumber.TOTAL_PAGES, ' 页'];
  const pageNumber = new TextRun({ children, size: 18 });
  return new Footer({
    children: [new Paragraph({ alignment: AlignmentType.CENTER, children: [pageNumber] })],
  });
}

/** Resolves to the bytes of an A4 Word file of `blocks`. */
export function createDocx(blocks) {
  const children = blocks.map(
    ({ style, text }) => new Paragraph({ text, ...PARAGRAPH_OPTIONS_BY_STYLE[style] }),
  );
  const document = new Document({
    styles: { default: DEFAULT_STYLES },
    sections: [{ children, footers: { default: createFooter() } }],
  });
  return Packer.toBuffer(document);
}
