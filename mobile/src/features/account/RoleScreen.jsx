import { TERMS_VERSION } from '@xincheng/domain';
import Building from 'lucide-react-native/icons/building';
import Sparkles from 'lucide-react-native/icons/sparkles';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutButton } from './SignOutButton';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ChoiceList } from '../../components/fields/ChoiceList';
import { IconTile } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { ErrorNotice } from '../../components/Notice';
import { StandalonePage } from '../../components/StandalonePage';
import { StepDots } from '../../components/StepDots';
import { useCallableMutation } from '../../data/use-callable';

const ROLE_APPEARANCE = {
  individual: { icon: User, hue: 'accent' },
  admin: { icon: Building, hue: 'warning' },
};

/** The first step after the first sign-in. It creates the Profile. */
export function RoleScreen({ onChoose }) {
  const { t } = useTranslation();
  const [role, setRole] = useState('individual');
  const createProfile = useCallableMutation('createProfile');
  const options = Object.entries(ROLE_APPEARANCE).map(([value, appearance]) => ({
    value,
    label: t(`roles.${value}`),
    description: t(`account.role.descriptions.${value}`),
    ...appearance,
  }));

  function submitRole() {
    onChoose();
    createProfile.mutate({ role, termsVersion: TERMS_VERSION });
  }

  return (
    <StandalonePage>
      <StepDots stepCount={2} stepIndex={0} />
      <Column gap="sm" align="center">
        <IconTile icon={Sparkles} size={96} isRound />
        <AppText role="heading" variant="title" align="center">
          {t('account.role.title')}
        </AppText>
        <AppText variant="small" tone="tertiary" align="center">
          {t('account.role.hint')}
        </AppText>
      </Column>
      <ChoiceList options={options} value={role} onChange={setRole} />
      <Column>
        <ErrorNotice error={createProfile.error} />
        <Button
          label={t('common.continue')}
          isLoading={createProfile.isPending || createProfile.isSuccess}
          onPress={submitRole}
        />
        <SignOutButton />
      </Column>
    </StandalonePage>
  );
}
