import * as v from 'valibot';

import { findAddedFacts } from './added-facts.js';
import { assignSections, RESUME_SECTIONS } from './matching/resume-sections.js';
import { HAN_PATTERN } from './matching/skills.js';
import { splitSentences } from './matching/text-lines.js';
import { countLinesWithinLimit, runAiTask } from '../ai/index.js';

const SECTION_HEADINGS = {
  summary: { zh: '个人简介', en: 'Summary' },
  experience: { zh: '工作经历', en: 'Experience' },
  projects: { zh: '项目经历', en: 'Projects' },
  skills: { zh: '技能与证书', en: 'Skills' },
  education: { zh: '教育经历', en: 'Education' },
  other: { zh: '其他信息', en: 'Additional information' },
};

// The reply cites lines by number instead of repeating them, which keeps it within the timeout.
const REWRITE_TASK = {
  name: 'resume-rewrite',
  instructions: `Restructure the resume in input.lines for a job that asks for input.keywords.
List every line once, under its section. Within a job or project, put the most relevant lines first.
"isTitle" marks the person's name and a line that names an employer, project or school.
Give "text" for at most 12 items that gain from tighter wording: action first, result last.
"text" stays in the language of its lines and uses only their words, numbers and connectives.
Add no fact, and keep qualifiers such as "assisted".
Reply as {"items": [{"section": ${RESUME_SECTIONS.map((name) => `"${name}"`).join('|')}, "lineNumbers": [number], "isTitle"?: boolean, "text"?: string}]}.`,
  schema: v.object({
    items: v.pipe(
      v.array(
        v.object({
          section: v.picklist(RESUME_SECTIONS),
          lineNumbers: v.array(v.number()),
          isTitle: v.nullish(v.boolean(), false),
          text: v.nullish(v.string(), ''),
        }),
      ),
      v.nonEmpty(),
    ),
  }),
};

/**
 * Applies the model's `items` to `lines`. A wording that adds a fact is replaced by its source, an
 * item without a source is dropped, and a line that no item cites keeps its section.
 */
function applyItems(items, lines) {
  const unusedLines = new Map(lines.map((line) => [line.lineNumber, line]));
  const entries = [];
  let revertedCount = 0;
  for (const { lineNumbers, text, ...item } of items) {
    const citedLines = [...new Set(lineNumbers)].flatMap((number) => unusedLines.get(number) ?? []);
    for (const { lineNumber } of citedLines) unusedLines.delete(lineNumber);
    const sourceText = citedLines.map((line) => line.text).join(' ');
    const addsFact = findAddedFacts(text, sourceText).length > 0;
    if (addsFact) revertedCount += 1;
    if (sourceText) entries.push({ ...item, text: (!addsFact && text.trim()) || sourceText });
  }
  return { entries: [...entries, ...unusedLines.values()], revertedCount };
}

function formatEntry({ section, isTitle, text }) {
  const escapedText = text.replace(/\s+/g, ' ').replace(/[\\`*[\]<]/g, '\\$&');
  if (!isTitle) return `- ${escapedText}`;
  return `\n${section === 'profile' ? '#' : '###'} ${escapedText}\n`;
}

function formatMarkdown(entries, language) {
  const lines = RESUME_SECTIONS.flatMap((section) => {
    const sectionLines = entries.filter((entry) => entry.section === section).map(formatEntry);
    const heading = sectionLines.length > 0 && SECTION_HEADINGS[section]?.[language];
    return heading ? [`\n## ${heading}\n`, ...sectionLines] : sectionLines;
  });
  return lines
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** Resolves to the wrapper's outcome, whose `result` is `{ rewritten, revertedCount }`. */
export async function rewriteResume({ llmClient, userId, sourceText, job }) {
  const lines = assignSections(splitSentences(sourceText)).map((line, index) => ({
    ...line,
    lineNumber: index + 1,
  }));
  const modelLines = lines.slice(0, countLinesWithinLimit(lines.map((line) => line.text)));
  // The rewrite keeps the resume's language, whatever the app's is.
  const chineseLines = lines.filter((line) => HAN_PATTERN.test(line.text));
  const language = chineseLines.length * 3 >= lines.length ? 'zh' : 'en';
  const { status, result } = await runAiTask({
    llmClient,
    userId,
    language,
    task: REWRITE_TASK,
    input: { lines: modelLines, keywords: job.keywords.map((keyword) => keyword.label) },
  });
  const isTrimmed = modelLines.length < lines.length;
  if (status !== 'ok') return { status, result, isTrimmed };
  const { entries, revertedCount } = applyItems(result.items, lines);
  const rewritten = formatMarkdown(entries, language);
  return { status, result: { rewritten, revertedCount }, isTrimmed };
}
