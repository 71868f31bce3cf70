import { useRoute } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useTranslation } from 'react-i18next';

import { CALCULATOR_KINDS, createInitialInput, PROFILE_FIELDS_BY_INPUT } from './calculator-kinds';
import { MaskedAmountsNotice } from './MaskedAmountsNotice';
import { useDescribeCalculation } from './use-describe-calculation';
import { Button, IconButton } from '../../components/Button';
import { Footnote, Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useSnackbar } from '../../components/Snackbar';
import { useSession } from '../../data/SessionProvider';
import { useEditMutation } from '../../data/use-edits';
import { useProfile, useUpdateProfile } from '../../data/use-profile';
import { joinCaption } from '../../i18n/join-caption';
import { useFormat } from '../../i18n/use-format';

function SaveButton({ calculator }) {
  const { t } = useTranslation();
  const { showSuccess, showError } = useSnackbar();
  const { kind, input, result, policy, today } = calculator;
  const save = useEditMutation({
    onSuccess: () => showSuccess(t('calculators.saved')),
    onError: showError,
  });
  const isSaved = !save.isError && save.variables?.patch.inputs === input;

  function saveCalculation() {
    const outputs = CALCULATOR_KINDS[kind].summarize(result, { ...input, today });
    const patch = { kind, inputs: input, outputs, policyVersion: policy.version };
    save.mutate({ collection: 'Calculation', action: 'create', patch });
  }

  return (
    <IconButton
      icon={isSaved ? BookmarkCheck : Bookmark}
      tone={isSaved ? 'accent' : 'text'}
      label={t('calculators.save')}
      isDisabled={!result || isSaved}
      onPress={saveCalculation}
    />
  );
}

/** Offers to keep the inputs that differ from the Profile. */
function KeepInProfileButton({ calculator: { kind, input } }) {
  const { t } = useTranslation();
  const { showSuccess, showError } = useSnackbar();
  const prefilledInput = createInitialInput(kind, useProfile());
  const keep = useMutation({
    mutationFn: useUpdateProfile(),
    onSuccess: () => showSuccess(t('calculators.keptInProfile')),
    onError: showError,
  });
  const changes = Object.entries(PROFILE_FIELDS_BY_INPUT)
    .filter(([name]) => input[name] !== null && input[name] !== prefilledInput[name])
    .map(([name, profileField]) => [profileField, input[name]]);
  if (changes.length === 0) return null;
  return (
    <Button
      label={t('calculators.keepInProfile')}
      icon={UserCheck}
      variant="tonal"
      onPress={() => keep.mutate(Object.fromEntries(changes))}
    />
  );
}

function SavedResultNotice({ calculation }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const describeCalculation = useDescribeCalculation();
  return (
    <Notice
      hue="accent"
      icon={BookmarkCheck}
      title={describeCalculation(calculation)}
      message={t('calculators.reopened', { time: formatTimestamp(calculation.createdAt) })}
    />
  );
}

/** The frame of a calculator: saving, keeping inputs, and the city and notices of the data `period`. */
export function CalculatorPage({ calculator, period, footnote, children }) {
  const { t } = useTranslation();
  const { formatCity, formatMonth } = useFormat();
  const { params } = useRoute();
  const { isSignedIn } = useSession();
  const hasAmounts = calculator.kind !== 'retirement';
  const periodText =
    period &&
    t('calculators.period', {
      city: formatCity(period.cityCode),
      month: formatMonth(period.validFrom),
    });
  return (
    <Page action={isSignedIn && <SaveButton calculator={calculator} />}>
      {hasAmounts && <MaskedAmountsNotice />}
      {params?.saved && <SavedResultNotice calculation={params.saved} />}
      {children}
      {period?.notices.length > 0 && (
        <Notice
          hue="neutral"
          title={t('calculators.dataNotes')}
          message={period.notices.map((code) => t(`calculators.notices.${code}`)).join('\n')}
        />
      )}
      {isSignedIn && calculator.result && <KeepInProfileButton calculator={calculator} />}
      <Footnote>{joinCaption(periodText, footnote)}</Footnote>
    </Page>
  );
}
