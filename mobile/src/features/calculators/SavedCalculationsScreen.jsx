import Bookmark from 'lucide-react-native/icons/bookmark';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CALCULATOR_KINDS } from './calculator-kinds';
import { CalculationRow, useSavedCalculations } from './saved-calculations';
import { useHeadline } from './use-headline';
import { IconButton } from '../../components/Button';
import { ChipFilter } from '../../components/Chip';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Column, Row } from '../../components/Layout';
import { ListPage } from '../../components/ListPage';
import { MaskButton } from '../../components/MaskButton';
import { useEditMutation } from '../../data/use-edits';
import { useOpenRoute } from '../../navigation/routes';

export function SavedCalculationsScreen() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const describeCalculation = useHeadline();
  const [kind, setKind] = useState(null);
  const [deletionTarget, setDeletionTarget] = useState(null);
  const list = useSavedCalculations(kind);
  const deletion = useEditMutation({ onSuccess: () => setDeletionTarget(null) });
  const kindOptions = Object.keys(CALCULATOR_KINDS).map((value) => ({
    value,
    label: t(`calculators.${value}.title`),
  }));

  const renderRow = (calculation) => (
    <Row gap="none">
      <Column isFlexible>
        <CalculationRow calculation={calculation} />
      </Column>
      <IconButton
        icon={Trash}
        label={t('calculators.history.delete')}
        tone="tertiary"
        isPlain
        onPress={() => setDeletionTarget(calculation)}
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
      <ConfirmSheet
        isOpen={deletionTarget !== null}
        icon={Trash}
        hue="danger"
        title={t('calculators.history.confirmDelete')}
        message={deletionTarget && describeCalculation(deletionTarget)}
        confirmLabel={t('common.delete')}
        error={deletion.error}
        onConfirm={() =>
          deletion.mutate({
            collection: 'Calculation',
            action: 'delete',
            recordId: deletionTarget.id,
          })
        }
        onClose={() => setDeletionTarget(null)}
      />
    </ListPage>
  );
}
