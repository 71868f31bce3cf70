import Bookmark from 'lucide-react-native/icons/bookmark';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CalculationRow } from './CalculationRow';
import { CALCULATOR_KINDS } from './calculator-kinds';
import { useDescribeCalculation } from './use-describe-calculation';
import { useSavedCalculations } from './use-saved-calculations';
import { ChipFilter } from '../../components/Chip';
import { DeleteRecordButton } from '../../components/DeleteRecordButton';
import { Column, Row } from '../../components/Layout';
import { ListPage } from '../../components/ListPage';
import { MaskButton } from '../../components/MaskButton';
import { useOpenRoute } from '../../navigation/routes';

export function SavedCalculationsScreen() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const describeCalculation = useDescribeCalculation();
  const [kind, setKind] = useState(null);
  const list = useSavedCalculations(kind);
  const kindOptions = Object.keys(CALCULATOR_KINDS).map((value) => ({
    value,
    label: t(`calculators.${value}.title`),
  }));

  const renderRow = (calculation) => (
    <Row gap="none">
      <Column isFlexible>
        <CalculationRow calculation={calculation} />
      </Column>
      <DeleteRecordButton
        isInRow
        collection="Calculation"
        recordId={calculation.id}
        label={t('calculators.history.delete')}
        title={t('calculators.history.confirmDelete')}
        message={describeCalculation(calculation)}
      />
    </Row>
  );

  return (
    <ListPage
      action={<MaskButton />}
      list={list}
      renderRow={renderRow}
      empty={{
        icon: Bookmark,
        title: t('calculators.history.emptyTitle'),
        message: t('calculators.history.emptyMessage'),
        action: {
          label: t('calculators.history.emptyAction'),
          onPress: () => openRoute('Calculators'),
        },
      }}
    >
      <ChipFilter
        options={[{ value: null, label: t('common.all') }, ...kindOptions]}
        value={kind}
        onChange={setKind}
      />
    </ListPage>
  );
}
