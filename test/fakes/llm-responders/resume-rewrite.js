const DATE_RANGE_PATTERN = /(?:19|20)\d\d.{0,6}[-–至]/;

/** Keeps the order of the lines and removes first-person openings. Marked text would be a new fact. */
export function createReply({ input }) {
  return {
    items: input.lines.map(({ lineNumber, section, text }) => ({
      section,
      lineNumbers: [lineNumber],
      isTitle: lineNumber === 1 || DATE_RANGE_PATTERN.test(text),
      text: text.replace(/^(?:本人|我|I )(?:主要)?/, ''),
    })),
  };
}
