import {
  calculateSpecialDeductions,
  ELDER_SUPPORT_KINDS,
  getNationalPolicy,
  HOUSING_KINDS,
  MAX_CHILD_COUNT,
} from '@xincheng/domain';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { useFormatAmount, useFormatPrice } from '../../../components/AmountText';
import { AppText } from '../../../components/AppText';
import { Button, IconButton } from '../../../components/Button';
import { MoneyField } from '../../../components/fields/NumberField';
import { PickerField } from '../../../components/fields/PickerField';
import { SegmentedField } from '../../../components/fields/SegmentedField';
import { SwitchField } from '../../../components/fields/ToggleField';
import { Column, Divider, Row } from '../../../components/Layout';
import { Sheet } from '../../../components/Sheet';
import { SectionHeading } from '../../../components/SurfaceCard';

function CountStepper({ label, hint, value, onChange }) {
  const { t } = useTranslation();
  return (
    <Row>
      <Column gap="xxs" isFlexible>
        <AppText variant="label">{label}</AppText>
        <AppText variant="caption" tone="tertiary">
          {hint}
        </AppText>
      </Column>
      <IconButton
        icon={Minus}
        label={t('calculators.deductions.decrease', { label })}
        isDisabled={value === 0}
        onPress={() => onChange(value - 1)}
      />
      <AppText variant="strong">{value}</AppText>
      <IconButton
        icon={Plus}
        label={t('calculators.deductions.increase', { label })}
        isDisabled={value === MAX_CHILD_COUNT}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

function DeductionChoices({ calculator: { input, errors, policy, today, updateInput } }) {
  const { t } = useTranslation();
  const formatPrice = useFormatPrice();
  const { deductions } = input;
  const rules = getNationalPolicy(policy, today).monthlyDeductions;

  /** `ruleFen` is the amount that the choice's hint quotes. */
  const bindChoice = (name, ruleFen = 0) => ({
    label: t(`calculators.deductions.fields.${name}.label`),
    hint: t(`calculators.deductions.fields.${name}.hint`, {
      amount: formatPrice(ruleFen),
    }),
    value: deductions[name],
    error: errors[`deductions.${name}`],
    onChange: (value) => updateInput({ deductions: { ...deductions, [name]: value } }),
  });
  const listOptions = (values) =>
    values.map((value) => ({ value, label: t(`calculators.deductions.options.${value}`) }));
  const housing = bindChoice('housing', rules.mortgageFen);
  const elderSupport = bindChoice('elderSupport', rules.onlyChildElderFen);

  return (
    <>
      <SectionHeading title={housing.label} variant="label" />
      <SegmentedField options={listOptions(HOUSING_KINDS)} {...housing} />
      <SectionHeading title={elderSupport.label} variant="label" />
      <SegmentedField options={listOptions(ELDER_SUPPORT_KINDS)} {...elderSupport} />
      {(deductions.elderSupport === 'shared' || deductions.elderShareFen !== null) && (
        <MoneyField {...bindChoice('elderShareFen', rules.sharedElderCapFen)} />
      )}
      <Divider />
      <CountStepper {...bindChoice('childCount', rules.childFen)} />
      <CountStepper {...bindChoice('infantCount', rules.infantFen)} />
      {deductions.childCount + deductions.infantCount > 0 && (
        <SwitchField {...bindChoice('isSharedWithSpouse')} />
      )}
      <Divider />
      <SwitchField {...bindChoice('hasEducation', rules.educationFen)} />
      <MoneyField {...bindChoice('personalPensionFen', rules.personalPensionCapFen)} />
    </>
  );
}

/** The special deductions, picked by kind in a sheet and shown as their monthly total. */
export function DeductionsField({ calculator }) {
  const { t } = useTranslation();
  const formatAmount = useFormatAmount();
  const { input, errors, policy, today } = calculator;
  const error = errors['deductions.elderShareFen'] ?? errors['deductions.personalPensionFen'];
  const canTotal = input.cityCode && !error;
  const totalFen = canTotal
    ? calculateSpecialDeductions({ ...input, today }, policy).totalFen
    : null;
  const text = canTotal ? formatAmount(totalFen, { decimals: 'auto' }) : '';
  const label = t('calculators.deductions.title');
  return (
    <PickerField label={label} text={text} error={error}>
      {({ isOpen, close }) => (
        <Sheet
          isOpen={isOpen}
          title={label}
          onClose={close}
          footer={
            <Button
              label={text ? t('calculators.deductions.done', { amount: text }) : t('common.done')}
              onPress={close}
            />
          }
        >
          <DeductionChoices calculator={calculator} />
        </Sheet>
      )}
    </PickerField>
  );
}
