import { useTranslation } from 'react-i18next';

import { CALCULATOR_KINDS } from './calculator-kinds';
import { useHeadline } from './use-headline';
import { ListRow } from '../../components/ListRow';
import { useSession } from '../../data/SessionProvider';
import { useRecords } from '../../data/use-records';
import { joinCaption } from '../../i18n/join-caption';
import { useFormat } from '../../i18n/use-format';
import { useOpenRoute } from '../../navigation/routes';

/** The user's saved calculations, newest first, of one `kind` or of all. A guest has none. */
export function useSavedCalculations(kind) {
  const { userId, isSignedIn } = useSession();
  const recordQuery = {
    collection: 'Calculation',
    filters: [['ownerId', '==', userId], ...(kind ? [['kind', '==', kind]] : [])],
    orderBy: ['createdAt', 'desc'],
    withEncryptedFields: true,
    isMirrored: true,
  };
  return useRecords(isSignedIn ? recordQuery : null);
}

/** A saved result. It reopens its calculator with the saved inputs. */
export function CalculationRow({ calculation }) {
  const { t } = useTranslation();
  const { formatCity, formatTimestamp } = useFormat();
  const describeCalculation = useHeadline();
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
