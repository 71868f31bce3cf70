const HEADING_SOURCES = {
  profile: '(?:个人|基本)(?:信息|资料)|联系方式|(?:个人)?简历|contact|resume|curriculum vitae',
  summary: '自我(?:评价|介绍)|个人(?:简介|总结|优势)|(?:professional )?(?:summary|profile)',
  experience: '(?:工作|实习)经[历验]|(?:work |professional )?experience|employment(?: history)?',
  projects: '项目经[历验]|projects',
  skills: '(?:专业|个人)?技能(?:特长|证书|与证书)?|(?:technical )?skills(?: and certificates)?',
  education: '教育(?:经历|背景)|education',
  other: '其他(?:信息)?|证书|荣誉奖项|获奖情况|additional information|certifications|awards',
};

const HEADING_PATTERNS = Object.entries(HEADING_SOURCES).map(([section, source]) => [
  section,
  new RegExp(`^[【\\[]?(?:${source})[】\\]:：*]*$`, 'i'),
]);

export const RESUME_SECTIONS = Object.keys(HEADING_SOURCES);

/** Returns `{ text, section }` for each of `lines` but the headings, which set `section`. */
export function assignSections(lines) {
  let section = 'profile';
  return lines.flatMap((text) => {
    const heading = HEADING_PATTERNS.find(([, pattern]) => pattern.test(text));
    if (!heading) return [{ text, section }];
    [section] = heading;
    return [];
  });
}
