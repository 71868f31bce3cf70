import { GRANT_NOTE_LENGTH, GRANT_OCCASIONS } from '@xincheng/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountChips } from './AmountChips';
import { PersonRow } from './rows';
import { AmountText } from '../../components/AmountText';
import { FieldRow } from '../../components/fields/FieldFrame';
import { BoundField } from '../../components/fields/form';
import { MoneyField } from '../../components/fields/NumberField';
import { SelectField } from '../../components/fields/PickerField';
import { SegmentedField } from '../../components/fields/SegmentedField';
import { TextField } from '../../components/fields/TextField';
import { SurfaceCard } from '../../components/SurfaceCard';
import { OCCASION_ICONS } from '../wallet';

const MODES = ['same', 'each'];
const PRESET_AMOUNTS_FEN = [100_00, 200_00, 500_00, 1000_00];

/** The occasion and the amount of a grant. */
export function GrantFields({ form, mode, onChangeMode }) {
  const { t } = useTranslation();
  const occasionOptions = GRANT_OCCASIONS.map((value) => ({
    ...OCCASION_ICONS[value],
    value,
    label: t(`wallet.occasions.${value}`),
  }));
  return (
    <SurfaceCard>
      <FieldRow>
        <BoundField
          form={form}
          name="occasion"
          as={SelectField}
          label={t('wallet.details.occasion')}
          options={occasionOptions}
        />
        <BoundField
          form={form}
          name="note"
          as={TextField}
          label={t('benefits.grant.note')}
          placeholder={t('benefits.grant.notePlaceholder')}
          maxLength={GRANT_NOTE_LENGTH}
        />
      </FieldRow>
      <SegmentedField
        label={t('benefits.grant.mode')}
        options={MODES.map((value) => ({ value, label: t(`benefits.grant.modes.${value}`) }))}
        value={mode}
        onChange={onChangeMode}
      />
      {mode === 'same' && (
        <>
          <BoundField
            form={form}
            name="amountFen"
            as={MoneyField}
            label={t('benefits.grant.amountEach')}
          />
          <BoundField
            form={form}
            name="amountFen"
            as={AmountChips}
            amountsFen={PRESET_AMOUNTS_FEN}
          />
        </>
      )}
    </SurfaceCard>
  );
}

/** A recipient with `amountFen`, which is a field in mode `each`. */
export function RecipientAmountRow({ form, mode, recipient, amountFen }) {
  const { t } = useTranslation();
  const trailing =
    mode === 'same' ? (
      amountFen > 0 && <AmountText amountFen={amountFen} isMaskable={false} />
    ) : (
      <View style={styles.amountField}>
        <BoundField
          form={form}
          name={`amountsFen.${recipient.employeeId}`}
          as={MoneyField}
          label={t('benefits.grant.amount')}
          aria-label={t('benefits.grant.amountOf', { name: recipient.name })}
        />
      </View>
    );
  return <PersonRow person={recipient} trailing={trailing} />;
}

const styles = StyleSheet.create({
  amountField: { width: '42%' },
});
