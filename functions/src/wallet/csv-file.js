import { formatYuan } from '@xincheng/domain';

const formatCsvAmount = (amountFen) => formatYuan(amountFen, { isGrouped: false });

/** A trailing tab stops Excel from reading `007` as 7, or a long reference as 2.02701E+19. */
export const formatCsvIdentifier = (text) => (/^\d/.test(text) ? `${text}\t` : text);

/**
 * Returns `rows` as a file for the app's share sheet. The byte order mark makes Chinese Excel read
 * UTF-8, and text that starts like a formula is escaped. A `{ amountFen }` cell is a number in yuan.
 */
export async function createCsvFile(name, rows) {
  const { stringify } = await import('csv-stringify/sync');
  const text = stringify(rows, {
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    cast: {
      object: ({ amountFen }) => ({ value: formatCsvAmount(amountFen), escape_formulas: false }),
    },
  });
  return {
    name: `${name}.csv`,
    mimeType: 'text/csv',
    base64: Buffer.from(text).toString('base64'),
  };
}
