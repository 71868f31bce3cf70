import { useTranslation } from 'react-i18next';

import { FieldRow } from '../../components/fields/FieldFrame';
import {
  BirthDateField,
  CategoryField,
  FEMALE_CATEGORIES,
  GenderField,
  getCategoryForGender,
} from '../../components/fields/PersonFields';
import { SegmentedField } from '../../components/fields/SegmentedField';
import { SwitchField } from '../../components/fields/ToggleField';

/** The fields that decide a retirement date. A woman is also asked for her post or her track. */
export function PersonInputs({ calculator: { input, bindField, updateInput } }) {
  const { t } = useTranslation();
  const { gender, category } = input;
  const isWoman = gender === 'female';
  const categoryField = { ...bindField('category'), error: undefined };
  return (
    <>
      <FieldRow>
        <BirthDateField {...bindField('birthDate')} />
        <CategoryField gender={gender} {...categoryField} />
      </FieldRow>
      <GenderField
        value={gender}
        onChange={(value) =>
          updateInput({ gender: value, category: getCategoryForGender(category, value) })
        }
      />
      {isWoman && category !== 'flexible' && (
        <SegmentedField
          label={t('calculators.retirement.post')}
          options={FEMALE_CATEGORIES.map((value) => ({
            value,
            label: t(`calculators.retirement.posts.${value}`),
          }))}
          {...bindField('category')}
        />
      )}
      {isWoman && category === 'flexible' && (
        <SwitchField
          label={t('calculators.retirement.workerTrack')}
          hint={t('calculators.retirement.workerTrackHint')}
          {...bindField('usesWorkerTrack')}
        />
      )}
    </>
  );
}
