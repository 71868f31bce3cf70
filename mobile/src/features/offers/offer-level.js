import { getCompanyRisk } from '@xincheng/domain';

/** Returns the level to show. An offer that neither the rules nor the model has read is not low risk. */
export function getOfferLevel(check) {
  const risk = getCompanyRisk(check);
  const isUnread = !check.isChinese && check.reviewStatus !== 'ok';
  return isUnread && risk === 'low' ? 'incomplete' : risk;
}
