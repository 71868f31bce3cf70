import { createOfferFlag } from '../rules.js';

const REQUIRED_TERM_PATTERNS = {
  missing_employer:
    /有限(?:责任)?公司|股份公司|集团|事务所|工作室|研究[院所]|医院|学校|银行|合伙|法定代表人|(?:甲方|用人单位|公司名称|单位名称)(?:\([^)]{0,8}\))?:./,
  missing_employee:
    /先生|女士|同学|小姐|姓名|身份证号|(?:乙方|劳动者|候选人|受聘人)(?:\([^)]{0,8}\))?:.|(?:尊敬|亲爱)的(?!候选人|应聘者)|^.{2,4}[,:]?[你您]好/,
  missing_term: /无固定期限|合同期限?[^,]{0,2}[为自从:]/,
  missing_duties: /岗位|职位|职务|担任|工作内容|职责|从事|工种|[录聘][用任请]?[你您]?为/,
  missing_location:
    /(?:工作|办公|上班|任职|用工)(?:地|城市|场所)|地点|base|常驻|驻地|在[^,]{2,12}(?:工作|办公|上班)/,
  missing_hours: /工作时[间长]|工时|上班时间|作息|[单双]休|休息|大小周|每[天日周]工作|[做上].休./,
  missing_pay: /(?:工资|薪|报酬|待遇)[^\d]{0,16}\d{2}|\d元\/[月天日时小年]/,
  missing_social_insurance: /社保|社会保险|[三四五六七]险|工伤保险|养老保险/,
  missing_protection: /劳动保护|劳动条件|职业危害|职业病|劳保|防护|安全卫生|劳动安全/,
};

/** Flags each term of Labor Contract Law article 17 that no sentence mentions. */
export function findMissingTermFlags(sentences, terms) {
  const isReadByCode = {
    missing_term: ['fixed', 'task_based'].includes(terms.termType.value) || terms.termMonths,
    missing_hours: terms.dailyHours ?? terms.weeklyWorkDays,
    missing_pay: terms.monthlyWageFen ?? terms.probationWageFen ?? terms.hourlyWageFen,
  };
  return Object.entries(REQUIRED_TERM_PATTERNS)
    .filter(
      ([code, pattern]) => !isReadByCode[code] && !sentences.some(({ text }) => pattern.test(text)),
    )
    .map(([code]) => createOfferFlag(code));
}
