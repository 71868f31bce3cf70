import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { QueryView } from '../../components/QueryView';
import { useSnackbar } from '../../components/Snackbar';
import { useEditMutation } from '../../data/use-edits';
import { PartnerChecklist } from '../partners';
import { useOfferCheck } from './use-offer-check';

/** The optional partner checklist of an offer's employer. Each answer is saved at once. */
export function OfferEmployerScreen({ route, navigation }) {
  const { t } = useTranslation();
  const snackbar = useSnackbar();
  const { checkId } = route.params;
  const query = useOfferCheck(checkId);
  const { record: check } = query;
  const edit = useEditMutation({ onError: snackbar.showError });

  function saveAnswers(partnerAnswers) {
    edit.mutate({
      collection: 'OfferCheck',
      action: 'update',
      recordId: checkId,
      patch: { partnerAnswers },
    });
  }

  return (
    <Page footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
      <Notice message={t('offers.employer.intro')} />
      <QueryView query={query}>
        {() => check && <PartnerChecklist answers={check.partnerAnswers} onChange={saveAnswers} />}
      </QueryView>
    </Page>
  );
}
