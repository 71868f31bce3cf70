import { Document, Packer, Paragraph } from 'docx';
import { PDFDocument, PDFHexString, PDFName, PDFString } from 'pdf-lib';

export function toUpload(name, buffer) {
  return { name, base64: buffer.toString('base64') };
}

export function createDocx(text) {
  const children = text.split('\n').map((line) => new Paragraph(line));
  return Packer.toBuffer(new Document({ sections: [{ children }] }));
}

/** A Chinese font that is not embedded, so that its text is readable only with character maps. */
function registerChineseFont(context) {
  const BaseFont = 'STSong-Light';
  const CIDSystemInfo = {
    Registry: PDFString.of('Adobe'),
    Ordering: PDFString.of('GB1'),
    Supplement: 4,
  };
  const FontDescriptor = { Type: 'FontDescriptor', FontName: BaseFont, Flags: 6 };
  const DescendantFonts = [
    { Type: 'Font', Subtype: 'CIDFontType0', BaseFont, CIDSystemInfo, FontDescriptor },
  ];
  const font = { Type: 'Font', Subtype: 'Type0', Encoding: 'UniGB-UCS2-H' };
  return context.register(context.obj({ ...font, BaseFont, DescendantFonts }));
}

/** Returns a PDF with one page for each of `pageTexts`. `isEncrypted` makes it ask for a password. */
export async function createPdf(pageTexts, { isEncrypted = false } = {}) {
  const pdf = await PDFDocument.create();
  const { context } = pdf;
  const font = registerChineseFont(context);
  for (const text of pageTexts) {
    const { node } = pdf.addPage();
    const lines = text
      .split('\n')
      .map((line) => `<${Buffer.from(line, 'utf16le').swap16().toString('hex')}> Tj T*`);
    const stream = context.flateStream(`BT /F1 6 Tf 12 TL 20 800 Td ${lines.join(' ')} ET`);
    node.setFontDictionary(PDFName.of('F1'), font);
    node.addContentStream(context.register(stream));
  }
  if (isEncrypted) {
    const hash = PDFHexString.of('ab'.repeat(32));
    const Encrypt = context.obj({ Filter: 'Standard', V: 1, R: 2, P: -4, O: hash, U: hash });
    Object.assign(context.trailerInfo, { Encrypt, ID: context.obj([hash, hash]) });
  }
  return Buffer.from(await pdf.save({ useObjectStreams: false }));
}
