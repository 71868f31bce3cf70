import { HAN_PATTERN } from './skills.js';

// Finds the requirements that the skill table lacks, by their form and their place in a sentence.

const LATIN_TERM_PATTERN = /[A-Za-z][A-Za-z\d+#]+(?:[.-][A-Za-z\d]+)*/g;
const LATIN_NAME_PATTERN = /[A-Z][a-z]+ [A-Z][a-z]+\b/g;
const LATIN_STOP_WORDS = new Set(
  'and or etc hr it app web pc ok kpi okr ceo cto cfo vp us usa uk eu bs ba ms bsc msc phd mba cs api apis bug base jd owner'.split(
    ' ',
  ),
);

const CHINESE_CUE_PATTERN =
  /(?:熟练(?:掌握|使用|运用|操作)?|熟悉|掌握|精通|了解|擅长|具备|具有|持有|负责|参与|主导|^有|^会)(.+)/;
const CHINESE_SEPARATOR_PATTERN = /以及|[、/和与及或的并()]|等.*/;
const CHINESE_PREFIX_PATTERN =
  /^(?:.*年(?:以上)?|使用|操作|进行|完成|制定|公司|国家|各[类种项]|常[用见]|日常|主流|核心|相关|基本|基础|整体|大型|至少|一[种门定])+/;
const CHINESE_SUFFIX_PATTERN =
  /(?:[。;.!]|者|优先|考虑|使用|工作|经[验历]|能力|相关|知识|技能|背景|方面|行业|流程|证书|原理|工具)+$/;
const CHINESE_GENERIC_PATTERN =
  /^(?:设计|开发|研发|维护|优化|管理|分析|编写|撰写|制定|执行|实施|跟进|推进|落地|搭建|建设|处理|办理|协调|组织|策划|运营|迭代|上线|支持|使用|应用|实现|调优|规划|技术|业务|产品|项目|系统|平台|框架|语言|软件|方案|文档|部门|政策|法规|实际|实践|编程|审核|统计|核算|缴纳|改进|互联网)+$|良好|优秀|较[强好]|很强|丰富|扎实|出色|熟练|熟悉|责任|抗压|自驱|执行力|精神|意识|态度|思维|逻辑|学习|表达|团队|协作|合作|热情|敏感|细[心致]|学历|本科|专业|以上|其他|其中|领导|交办|能够|独立|一[种门]/;

const ENGLISH_CUE_PATTERN =
  /(?:experience (?:with|in|using)|knowledge of|proficien(?:t|cy) (?:in|with)|familiar(?:ity)? with|expertise in|understanding of|skilled in|certified in|background in) (.+)/i;
const ENGLISH_SEPARATOR_PATTERN =
  /[,;()/]|\.$| (?:and|or|such as|including|like) | (?:is|are|to|for|in|at|with|preferred|required)\b.*/;
const ENGLISH_PREFIX_PATTERN = /^(?:(?:and|or|an?|the|modern|building|using|e\.g\.) )+/i;
const ENGLISH_GENERIC_PATTERN =
  /\b(?:similar|related|relevant|equivalent|other|etc|environments?|one|least|best practices|tools?|role|field)\b/i;

function findLatinTerms(sentence) {
  const words = (sentence.match(LATIN_TERM_PATTERN) ?? []).filter(
    (word) => !LATIN_STOP_WORDS.has(word.toLowerCase()),
  );
  if (HAN_PATTERN.test(sentence)) return [...(sentence.match(LATIN_NAME_PATTERN) ?? []), ...words];
  // Among English words, only an acronym or a mixed-case name stands out as a term.
  return words.filter((word) => /^.+[A-Z\d]/.test(word));
}

function findChinesePhrases(sentence) {
  return sentence
    .split(/[,:]/)
    .flatMap(
      (clause) => CHINESE_CUE_PATTERN.exec(clause)?.[1].split(CHINESE_SEPARATOR_PATTERN) ?? [],
    )
    .map((phrase) => phrase.replace(CHINESE_SUFFIX_PATTERN, '').replace(CHINESE_PREFIX_PATTERN, ''))
    .filter((phrase) => /^\p{Script=Han}{2,6}$/u.test(phrase))
    .filter((phrase) => !CHINESE_GENERIC_PATTERN.test(phrase));
}

function findEnglishPhrases(sentence) {
  return (ENGLISH_CUE_PATTERN.exec(sentence)?.[1].split(ENGLISH_SEPARATOR_PATTERN) ?? [])
    .map((phrase) => phrase.trim().replace(ENGLISH_PREFIX_PATTERN, ''))
    .filter((phrase) => /^[A-Za-z][\w+#.-]+(?: [\w+#.-]+){0,2}$/.test(phrase))
    .filter((phrase) => !ENGLISH_GENERIC_PATTERN.test(phrase));
}

/** Returns candidate terms of a normalized `sentence`, in the form that `findSkills` returns. */
export function findUnlistedTerms(sentence) {
  return [findChinesePhrases, findEnglishPhrases, findLatinTerms]
    .flatMap((findTerms) => findTerms(sentence))
    .map((text) => ({
      id: text.toLowerCase(),
      evidenceNames: [text],
      index: sentence.indexOf(text),
      text,
    }));
}
