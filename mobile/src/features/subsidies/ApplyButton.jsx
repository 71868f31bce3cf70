import { isSubsidyOpen } from '@xincheng/domain';
import { randomUUID } from 'expo-crypto';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApplicant } from './use-subsidies';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { DetailPanel, DetailRow } from '../../components/ListRow';
import { useCallableMutation } from '../../data/use-callable';
import { useFormat } from '../../i18n/use-format';
import { useOpenRoute } from '../../navigation/routes';

/** Confirms an application, orders it and opens the order. `answers` go to the adviser. */
function ApplicationSheet({ isOpen, subsidyId, name, applicant, onClose }) {
  const { t, i18n } = useTranslation();
  const { localizeText } = useFormat();
  const openRoute = useOpenRoute();
  const [orderId, setOrderId] = useState(randomUUID);
  const { companyId, answers } = applicant;
  const application = useCallableMutation('applyForSubsidy', {
    onSuccess(order) {
      setOrderId(randomUUID());
      onClose();
      openRoute('Order', order);
    },
  });
  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('subsidies.apply.title')}
      icon={Send}
      message={t('subsidies.apply.message')}
      confirmLabel={t('subsidies.apply.confirm')}
      isLoading={application.isPending}
      error={application.error}
      onConfirm={() =>
        application.mutate({ orderId, subsidyId, companyId, answers, language: i18n.language })
      }
      onClose={onClose}
    >
      <DetailPanel>
        <DetailRow label={t('subsidies.apply.programme')} value={localizeText(name)} />
        <DetailRow label={t('subsidies.apply.price')} value={t('subsidies.apply.quote')} />
      </DetailPanel>
    </ConfirmSheet>
  );
}

/**
 * The next step for a programme in `state`: apply, or ask the adviser when it is expired or
 * unconfirmed. Other props go to the Button.
 */
export function ApplyButton({ subsidyId, name, state, audience, ...buttonProps }) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const applicant = useApplicant(audience);
  const [isOpen, setIsOpen] = useState(false);

  if (!isSubsidyOpen(state)) {
    return (
      <Button
        icon={MessageCircle}
        label={t('subsidies.apply.askAdviser')}
        onPress={() => openRoute('AdviserChat')}
        {...buttonProps}
      />
    );
  }
  if (audience === 'company' && !applicant.companyId) {
    return (
      <Button
        label={t('subsidies.apply.needsCompany')}
        onPress={() => openRoute('CreateCompany')}
        {...buttonProps}
      />
    );
  }
  return (
    <>
      <Button
        label={t('subsidies.apply.button')}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      <ApplicationSheet
        {...{ isOpen, subsidyId, name, applicant }}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
