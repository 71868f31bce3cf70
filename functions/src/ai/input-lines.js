import { LIMITS } from '@xincheng/domain';

/**
 * Returns how many leading `lines`, joined by line breaks, fit the model's input limit. A cut
 * inside a line could leave part of a phone or identity number, which masking would not recognize.
 */
export function countLinesWithinLimit(lines) {
  let totalLength = 0;
  for (const [index, line] of lines.entries()) {
    totalLength += line.length;
    const lineBreakCount = index;
    if (totalLength + lineBreakCount > LIMITS.aiInputLength) return index;
  }
  return lines.length;
}
