import { useFormatPrice } from '../../components/AmountText';
import { ChipFilter } from '../../components/Chip';

/** Usual amounts that fill an amount field with one press. */
export function AmountChips({ amountsFen, value, onChange }) {
  const formatPrice = useFormatPrice();
  const options = amountsFen.map((amountFen) => ({
    value: amountFen,
    label: formatPrice(amountFen),
  }));
  return <ChipFilter options={options} value={value} onChange={onChange} />;
}
