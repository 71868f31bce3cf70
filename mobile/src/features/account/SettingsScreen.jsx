import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { LinkedProviders } from './LinkedProviders';
import { SignOutButton } from './SignOutButton';
import { SegmentedField } from '../../components/fields/SegmentedField';
import { SwitchField } from '../../components/fields/ToggleField';
import { ListRow } from '../../components/ListRow';
import { Footnote } from '../../components/Notice';
import { Page } from '../../components/Page';
import { RowGroup, SectionHeading, SurfaceCard } from '../../components/SurfaceCard';
import { usePreferences } from '../../data/PreferencesProvider';
import { useOpenRoute } from '../../navigation/routes';

function PreferenceField({ name, values }) {
  const { t } = useTranslation();
  const preferences = usePreferences();
  const label = t(`account.settings.${name}.title`);
  return (
    <>
      <SectionHeading title={label} variant="label" />
      <SegmentedField
        label={label}
        options={values.map((value) => ({ value, label: t(`account.settings.${name}.${value}`) }))}
        value={preferences[name]}
        onChange={(value) => preferences.updatePreferences({ [name]: value })}
      />
    </>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { isAmountMasked, updatePreferences } = usePreferences();
  return (
    <Page>
      <SurfaceCard>
        <PreferenceField name="language" values={['system', 'zh', 'en']} />
        <PreferenceField name="theme" values={['system', 'light', 'dark']} />
        <SwitchField
          label={t('common.hideAmounts')}
          hint={t('account.settings.maskHint')}
          value={isAmountMasked}
          onChange={(value) => updatePreferences({ isAmountMasked: value })}
        />
      </SurfaceCard>
      <LinkedProviders />
      <SectionHeading title={t('account.settings.privacy')} variant="label" />
      <RowGroup>
        {['service', 'privacy'].map((document) => (
          <ListRow
            key={document}
            title={t(`account.terms.${document}.title`)}
            onPress={() => openRoute('Terms', { document })}
          />
        ))}
        <ListRow
          title={t('account.deletion.title')}
          titleTone="danger"
          onPress={() => openRoute('DeleteAccount')}
        />
      </RowGroup>
      <SignOutButton />
      <Footnote>
        {t('account.settings.version', { version: Constants.expoConfig.version })}
      </Footnote>
    </Page>
  );
}
