// For each field, the headers that HR uses, most specific first. They match the whole of a header
// in lower case, without spaces and punctuation.
const HEADER_PATTERNS = {
  name: [
    /^(员工|职工|人员|雇员|中文|真实)?(姓名|名字)$/,
    /^(员工|职工|人员)(名称|名)?$|^中文名$/,
    /^(employee|staff|full|chinese)?name$|^employee$/,
  ],
  idLast4: [
    /^(员工)?(身份证件?|证件|id)?(号码?)?(后|末|末尾|最后)[四4]位(数字?)?$|^(身份证|证件)号?尾号$/,
    /^(id(card)?(number|no)?)?last(4|four)(digits|characters)?(ofid)?$/,
    /^(员工|居民|公民)?(身份证件?(号码?|编号)?|身份号码|证件(号码?|编号)|证照号码)$/,
    /^(national|resident)?(id|identity)(card(number|no)?|number|no)$|^nationalid$/,
  ],
  hireDate: [
    /^(实际)?(入职|到岗|到职|入司|进司|入厂|进厂|报到|上岗|聘用|雇佣|录用|任职受雇从业)(日期?|时间|年月日?)?$/,
    /^(hire|hiring|start|join|joining|entry|onboard|onboarding|employment)date$/,
    /^dateof(hire|joining)$|^date(hired|joined)$|^(hired|joined)(on)?$/,
  ],
  department: [
    /^(所属|所在|任职|工作)?部门(名称)?$|^(department|dept)(name)?$/,
    /^一级部门$|^科室$|^车间$|^team$/,
  ],
  employeeNumber: [
    /^(员工|职工)?工号$|^(员工|职工|人员)(编号|编码|号|id)$/,
    /^(employee|staff|emp)(number|no|id|code)$/,
  ],
  probationEndDate: [
    /^试用期?(结束|截止|到期)(日期?|时间)?$|^probationend(s|date)?$/,
    /^(实际|计划|预计)?转正(日期?|时间)$|^confirmationdate$/,
  ],
  status: [/^(员工|在职|人员|任职|工作)?状态$|^是否在职$|^(employee|employment)?status$/],
  leaveDate: [/^离职(日期?|时间)$|^(leave|leaving|termination|exit)date$/],
};

export const REQUIRED_FIELDS = ['name', 'idLast4', 'hireDate'];
export const HEADER_SEARCH_ROW_COUNT = 50;
const MAX_HEADER_LENGTH = 100;

/** Returns a header whole, without its remark in brackets, and by language if it has two. */
function listSpellings(header) {
  const text = header.slice(0, MAX_HEADER_LENGTH).normalize('NFKC').toLowerCase();
  const withoutRemark = text.replace(/[([【].*[)\]】]/gs, '');
  const whole = [text, withoutRemark].map((spelling) => spelling.replace(/[^\p{L}\p{N}]/gu, ''));
  return [...whole, whole[1].replace(/[a-z].*/, ''), whole[1].replace(/^[a-z]+/, '')];
}

/** Returns the indexes of the columns that each field's best pattern matches, by field. */
export function matchColumns(headers) {
  const spellingsByColumn = headers.map(listSpellings);
  const findIndexes = (pattern) =>
    spellingsByColumn.flatMap((spellings, index) =>
      spellings.some((spelling) => pattern.test(spelling)) ? [index] : [],
    );
  return Object.fromEntries(
    Object.entries(HEADER_PATTERNS).map(([field, patterns]) => [
      field,
      patterns.map(findIndexes).find((indexes) => indexes.length > 0) ?? [],
    ]),
  );
}

export function listMissingFields(headers) {
  const spellings = headers.filter(Boolean).flatMap(listSpellings);
  const isPresent = (pattern) => spellings.some((spelling) => pattern.test(spelling));
  return REQUIRED_FIELDS.filter((field) => !HEADER_PATTERNS[field].some(isPresent));
}
