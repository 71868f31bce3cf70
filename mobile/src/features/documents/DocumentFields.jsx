import {
  DOCUMENT_PARAGRAPH_LENGTH,
  DOCUMENT_TEMPLATES,
  isDocumentFieldShown,
} from '@xincheng/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChoiceList } from '../../components/fields/ChoiceList';
import { CityField } from '../../components/fields/CityField';
import { FieldRow } from '../../components/fields/FieldFrame';
import { BoundField } from '../../components/fields/form';
import { MoneyField, NumberField } from '../../components/fields/NumberField';
import { BirthDateField } from '../../components/fields/PersonFields';
import { DateField } from '../../components/fields/PickerField';
import { SegmentedField } from '../../components/fields/SegmentedField';
import { TextField } from '../../components/fields/TextField';
import { SurfaceCard } from '../../components/SurfaceCard';

const MAX_SEGMENT_COUNT = 2;

/** Returns `translateOptional(key)`, which gives undefined for a text that only some fields have. */
function useOptionalTranslation() {
  const { t, i18n } = useTranslation();
  return (key) => (i18n.exists(key) ? t(key) : undefined);
}

function ChoiceControl({ field, ...props }) {
  const { t } = useTranslation();
  const translateOptional = useOptionalTranslation();
  const options = field.choices.map((value) => ({
    value,
    label: t(`documents.choices.${value}`),
    description: translateOptional(`documents.choiceHints.${value}`),
  }));
  const Control = options.length > MAX_SEGMENT_COUNT ? ChoiceList : SegmentedField;
  return <Control options={options} {...props} />;
}

function NumberControl({ field: { unit, hasDecimals }, ...props }) {
  const { t } = useTranslation();
  const suffix = unit && t(`documents.units.${unit}`);
  return <NumberField suffix={suffix} inputMode={hasDecimals ? 'decimal' : 'numeric'} {...props} />;
}

function getControlProps(field) {
  return {
    text: { as: TextField },
    code: { as: TextField, autoCapitalize: 'characters', autoCorrect: false },
    phone: { as: TextField, inputMode: 'tel', autoComplete: 'tel' },
    paragraphs: { as: TextField, isMultiline: true, countLimit: DOCUMENT_PARAGRAPH_LENGTH },
    day: { as: DateField },
    birthDate: { as: BirthDateField },
    amount: { as: MoneyField },
    city: { as: CityField },
    number: { as: NumberControl, field },
    choice: { as: ChoiceControl, field },
  }[field.type];
}

function DocumentField({ form, field }) {
  const { t } = useTranslation();
  const translateOptional = useOptionalTranslation();
  return (
    <BoundField
      form={form}
      name={field.name}
      label={t(`documents.fields.${field.name}`)}
      hint={translateOptional(`documents.hints.${field.name}`)}
      placeholder={field.isOptional ? t('common.optional') : undefined}
      {...getControlProps(field)}
    />
  );
}

/** The form of any template: one card for each of its groups. */
export function DocumentFields({ form, template }) {
  const { t } = useTranslation();
  const values = useWatch({ control: form.control });
  return Object.entries(DOCUMENT_TEMPLATES[template].groups).map(([groupName, rows]) => (
    <SurfaceCard key={groupName} title={t(`documents.groups.${groupName}`)}>
      {rows.map((row, index) => {
        const fields = [row].flat().filter((field) => isDocumentFieldShown(field, values));
        if (fields.length === 0) return null;
        return (
          <FieldRow key={index}>
            {fields.map((field) => (
              <DocumentField key={field.name} form={form} field={field} />
            ))}
          </FieldRow>
        );
      })}
    </SurfaceCard>
  ));
}
