import { formatYuan } from '@xincheng/domain';
import { useCallback } from 'react';
import { StyleSheet, Text } from 'react-native';

import { AppText } from './AppText';
import { usePreferences } from '../data/PreferencesProvider';

const MASK = '••••';

/**
 * Returns `formatAmount(amountFen, options)` for an amount inside a sentence. Options: `decimals`
 * (see formatYuan), `hasSymbol`, `hasPlusSign`, and `isMaskable`, which is false for prices.
 */
export function useFormatAmount() {
  const { isAmountMasked } = usePreferences();
  return useCallback(
    (amountFen, { decimals, hasSymbol = true, hasPlusSign = false, isMaskable = true } = {}) => {
      if (isAmountMasked && isMaskable) return MASK;
      const positiveSign = hasPlusSign && amountFen > 0 ? '+' : '';
      const sign = amountFen < 0 ? '−' : positiveSign;
      return `${sign}${hasSymbol ? '¥' : ''}${formatYuan(Math.abs(amountFen), { decimals })}`;
    },
    [isAmountMasked],
  );
}

/** Returns `formatPrice(priceFen)`. A price or a published figure shows while amounts are masked. */
export function useFormatPrice() {
  const formatAmount = useFormatAmount();
  return (priceFen) => formatAmount(priceFen, { decimals: 'auto', isMaskable: false });
}

/** An amount, hidden while masking is on. It takes the options of `formatAmount` as props. */
export function AmountText({
  amountFen,
  variant = 'strong',
  tone,
  suffix = '',
  style,
  ...options
}) {
  const text = useFormatAmount()(amountFen, options);
  if (variant !== 'display' || text === MASK) {
    return (
      <AppText variant={variant} tone={tone} style={[styles.digits, style]}>
        {text + suffix}
      </AppText>
    );
  }

  const [, prefix, whole, fraction] = /^(\D*)([\d,]+)(.*)$/.exec(text);
  return (
    <AppText
      variant="display"
      tone={tone}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[styles.digits, whole.length > 9 && styles.longDisplay, style]}
    >
      <Text style={styles.affix}>{prefix}</Text>
      {whole}
      <Text style={styles.affix}>{fraction + suffix}</Text>
    </AppText>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
  longDisplay: { fontSize: 28 },
  affix: { fontSize: 22 },
});
