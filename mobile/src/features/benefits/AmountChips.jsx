import { useFormatAmount } from '../../components/AmountText';
import { ChipFilter } from '../../components/Chip';

/** Usual amounts that fill an amount field with one press. */
export function AmountChips({ amountsFen, value, onChange }) {
  const formatAmount = useFormatAmount();
  const options = amountsFen.map((amountFen) => ({
    value: amountFen,
    label: formatAmount(amountFen, { decimals: 'auto', isMaskable: false }),
  }));
  return <ChipFilter options={options} value={value} onChange={onChange} />;
}
