import { evaluateSubsidy } from './eligibility.js';

const STATE_ORDER = ['current', 'renewal_unknown', 'unconfirmed', 'expired'];

/** Returns `current`, `renewal_unknown` (its last round has ended), `expired` or `unconfirmed`. */
export function getSubsidyState({ source, validTo, isRenewable }, today) {
  if (source.kind === 'unconfirmed') return 'unconfirmed';
  if (validTo === null || today <= validTo) return 'current';
  return isRenewable ? 'renewal_unknown' : 'expired';
}

/** An adviser looks into an expired or unconfirmed programme before anyone applies. */
export function isSubsidyOpen(state) {
  return state === 'current' || state === 'renewal_unknown';
}

/** Without `cityCode`, only a national programme is available. */
function isSubsidyAvailable(subsidy, { cityCode, audience }) {
  return subsidy.audiences.includes(audience) && (cityCode ?? '').startsWith(subsidy.regionPrefix);
}

/**
 * Returns the programmes of a city and an `audience` as `{ subsidy, state, ...evaluation }`: the
 * promising before the unlikely, then by state, and a local one before a national one.
 */
export function matchSubsidies(subsidies, { cityCode, audience, facts = {}, answers, today }) {
  const isRuledOut = ({ verdict, state }) => verdict === 'unlikely' || state === 'expired';
  return subsidies
    .filter((subsidy) => isSubsidyAvailable(subsidy, { cityCode, audience }))
    .map((subsidy) => ({
      subsidy,
      state: getSubsidyState(subsidy, today),
      ...evaluateSubsidy(subsidy, facts, answers),
    }))
    .map((match) => ({ ...match, isRuledOut: isRuledOut(match) }))
    .sort(
      (first, second) =>
        first.isRuledOut - second.isRuledOut ||
        STATE_ORDER.indexOf(first.state) - STATE_ORDER.indexOf(second.state) ||
        second.subsidy.regionPrefix.length - first.subsidy.regionPrefix.length,
    );
}

/** Returns the most local featured programme of `category` in a city, for its eligibility check. */
export function findFeaturedSubsidy(subsidies, { category, cityCode }) {
  return subsidies
    .filter((subsidy) => subsidy.isFeatured && subsidy.category === category)
    .filter((subsidy) => (cityCode ?? '').startsWith(subsidy.regionPrefix))
    .sort((first, second) => second.regionPrefix.length - first.regionPrefix.length)[0];
}
