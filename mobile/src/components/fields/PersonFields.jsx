import { addMonthsToDay, GENDERS, WORKER_CATEGORIES } from '@xincheng/domain';
import { useTranslation } from 'react-i18next';

import { DateField, SelectField } from './PickerField';
import { SegmentedField } from './SegmentedField';
import { getToday } from '../../data/clock';

const TYPICAL_AGE_MONTHS = 35 * 12;
export const FEMALE_CATEGORIES = ['female_cadre', 'female_worker'];

export function BirthDateField(props) {
  const { t } = useTranslation();
  const initialDay = addMonthsToDay(getToday(), -TYPICAL_AGE_MONTHS);
  return <DateField label={t('person.birthDate')} initialDay={initialDay} {...props} />;
}

export function GenderField(props) {
  const { t } = useTranslation();
  const options = GENDERS.map((value) => ({ value, label: t(`person.genders.${value}`) }));
  return <SegmentedField label={t('person.gender')} options={options} {...props} />;
}

/** Returns the category to keep when the gender changes: a man has no female post. */
export function getCategoryForGender(category, gender) {
  return gender === 'male' && FEMALE_CATEGORIES.includes(category) ? 'employee' : category;
}

export function CategoryField({ gender, ...props }) {
  const { t } = useTranslation();
  const options = WORKER_CATEGORIES.filter(
    (value) => getCategoryForGender(value, gender) === value,
  ).map((value) => ({
    value,
    label: t(`person.categories.${value}`),
    description: t(`person.categoryHints.${value}`),
  }));
  return <SelectField label={t('person.category')} options={options} {...props} />;
}
