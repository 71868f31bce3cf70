const FIELD_VALUE = /[ \t]*[:：][ \t]*[^\s,，;；|｜。]+/.source;
// One word, or a date such as "3 March 1990".
const ENGLISH_VALUE = /[\w/.-]*\w(?: \w+,? \d{4})?/.source;
const PREFERENCE = /(?:者?优先|为佳|不限| only| preferred)?/.source;
const PROVINCES =
  '本地|外地|北京|上海|天津|重庆|河北|河南|山东|山西|陕西|甘肃|青海|宁夏|新疆|西藏|内蒙古|辽宁|吉林|黑龙江|东北|江苏|浙江|安徽|福建|江西|湖北|湖南|广东|广西|海南|四川|贵州|云南';

const PROTECTED_SOURCES = [
  `(?:年 *龄|性 *别|出生(?:年月日?|日期|地)?|生 *日|籍 *贯|户籍|户口(?:所在地)?|民 *族|婚[姻育](?:状[况态])?|婚 *否)${FIELD_VALUE}`,
  `\\b(?:age|gender|sex|date of birth|dob|birthplace|place of birth|hometown|marital status) *: *${ENGLISH_VALUE}`,
  `\\bborn (?:in|on) ${ENGLISH_VALUE}`,
  // Age
  /(?:年龄[在要求为]{0,2} *)?(?:不超过)?(?:\d{2} *周?岁? *[-~～至到—] *)?(?<!\d)[1-6]\d *周?岁(?:及?以[下上内]|之间|左右)?/
    .source,
  /(?:19|20)\d\d *年(?:\d{1,2} *月)?(?:\d{1,2} *日)?(?:以?后)?(?:出生|生(?![产物态活成]))/.source,
  /(?:出生于|生于|籍贯)[^\s,，;；|｜。]+|(?<!\d)[0789][05]后/.source,
  /\b(?:under |over )?\d{2} years (?:old|of age)|\baged? (?:under |over )?\d{2}(?: ?- ?\d{2})?/
    .source,
  // Gender
  /(?:仅?限|只招)[男女][性生士]?|(?<!\p{L})[男女][性生士]?(?=者?优先|(?!\p{L}))|[男女][性生士](?=者?优先)|\b(?:fe)?male\b/u
    .source,
  // Marital status
  /(?:[已未][婚育])+|离异|(?<!\p{L})单身(?!\p{L})|\b(?:(?:un)?married|divorced)\b/u.source,
  // Birthplace
  `(?:仅?限)?(?:${PROVINCES})[省市]?(?:户[口籍]|籍|人(?=优先|(?!\\p{L})))`,
];

const PROTECTED_PATTERN = new RegExp(`(?:${PROTECTED_SOURCES.join('|')})${PREFERENCE}`, 'giu');

/** Returns the phrases of `text` about age, gender, marital status or birthplace. */
export function findProtectedDetails(text) {
  return [...new Set(text.match(PROTECTED_PATTERN))];
}

/** Replaces those phrases with line breaks, so that each remaining line is a substring of `text`. */
export function removeProtectedDetails(text) {
  return text.replace(PROTECTED_PATTERN, '\n');
}
