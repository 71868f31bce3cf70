import { useTranslation } from 'react-i18next';

import { CALCULATOR_KINDS } from './calculator-kinds';
import { useDescribeCalculation } from './use-describe-calculation';
import { ListRow } from '../../components/ListRow';
import { joinCaption } from '../../i18n/join-caption';
import { useFormat } from '../../i18n/use-format';
import { useOpenRoute } from '../../navigation/routes';

/** A saved result. It reopens its calculator with the saved inputs. */
export function CalculationRow({ calculation }) {
  const { t } = useTranslation();
  const { formatCity, formatTimestamp } = useFormat();
  const describeCalculation = useDescribeCalculation();
  const openRoute = useOpenRoute();
  const { kind, inputs, outputs, createdAt, isPending } = calculation;
  const { icon, hue, routeName } = CALCULATOR_KINDS[kind];
  const details = [
    t(`calculators.${kind}.title`),
    outputs.cityCode && formatCity(outputs.cityCode),
    isPending ? t('common.pendingSync') : formatTimestamp(createdAt),
  ];
  return (
    <ListRow
      icon={icon}
      hue={hue}
      title={describeCalculation(calculation)}
      subtitle={joinCaption(...details)}
      trailing={false}
      onPress={() => openRoute(routeName, { inputs, saved: { kind, outputs, createdAt } })}
    />
  );
}
