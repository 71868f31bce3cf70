import { AmountText } from '../../components/AmountText';
import { DetailRow } from '../../components/ListRow';

/** One line of an explanation: what it is, how it is worked out, and its amount. */
export function AmountRow({ label, note, amountFen, ...amountProps }) {
  const value = <AmountText amountFen={amountFen} variant="label" {...amountProps} />;
  return <DetailRow label={label} note={note} value={value} />;
}
