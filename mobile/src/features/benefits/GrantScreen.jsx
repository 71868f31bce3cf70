import { getAvailableFen } from '@xincheng/domain';
import { randomUUID } from 'expo-crypto';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { FundsCard } from './FundsCard';
import { GrantFields, RecipientAmountRow } from './GrantFields';
import { GrantReviewSheet } from './GrantReviewSheet';
import { describeRecipients } from './rows';
import { getRecipientAmountFen, useGrantForm } from './use-grant-form';
import { useGrantSubmission } from './use-grant-submission';
import { AmountText } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { Button, IconButton } from '../../components/Button';
import { FieldMessage } from '../../components/fields/FieldFrame';
import { Column, Row } from '../../components/Layout';
import { ListPage } from '../../components/ListPage';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/SurfaceCard';
import { useDiscardGuard } from '../../components/use-discard-guard';
import { CompanyGate } from '../company';

const NO_RECIPIENTS = [];

function RecipientsRow({ recipients, isMissing, onPress }) {
  const { t } = useTranslation();
  const isEmpty = recipients.length === 0;
  return (
    <Column gap="xs">
      <RowGroup>
        <ListRow
          icon={Users}
          title={
            isEmpty
              ? t('benefits.recipients.title')
              : describeRecipients(t, recipients[0].name, recipients.length)
          }
          subtitle={isEmpty ? t('benefits.grant.chooseHint') : t('benefits.grant.changeHint')}
          onPress={onPress}
        />
      </RowGroup>
      <FieldMessage error={isMissing && t('validation.grantRecipientsEmpty')} />
    </Column>
  );
}

function GrantFooter({ recipientCount, totalFen, invalidAmountCount, ...buttonProps }) {
  const { t } = useTranslation();
  return (
    <>
      <FieldMessage
        error={
          invalidAmountCount > 0 &&
          t('benefits.grant.invalidAmounts', { count: invalidAmountCount })
        }
      />
      <Row>
        <Column gap="none" isFlexible accessible>
          <AppText variant="caption" tone="tertiary">
            {t('benefits.grant.total', { count: recipientCount })}
          </AppText>
          <AmountText amountFen={totalFen} variant="heading" isMaskable={false} />
        </Column>
        <Button label={t('benefits.grant.review')} isFlexible {...buttonProps} />
      </Row>
    </>
  );
}

function GrantForm({ company, recipients, navigation }) {
  const { t } = useTranslation();
  const { form, values, totalFen, changeMode } = useGrantForm(recipients);
  const { isDirty, isSubmitted, errors } = form.formState;
  const { discardSheet, leaveScreen } = useDiscardGuard(isDirty || recipients.length > 1);
  const [review, setReview] = useState(null);
  const submission = useGrantSubmission(company.id, (batchId) => {
    setReview(null);
    leaveScreen(() => navigation.replace('GrantBatch', { batchId }));
  });
  const { unconfirmedGrant } = submission;

  function openReview(nextReview) {
    Keyboard.dismiss();
    submission.clearError();
    setReview(nextReview);
  }

  function reviewNewGrant(validValues) {
    if (recipients.length === 0) return;
    const request = {
      companyId: company.id,
      requestId: randomUUID(),
      occasion: validValues.occasion,
      note: validValues.note,
      recipients: recipients.map(({ employeeId, name }) => ({
        employeeId,
        name,
        amountFen: getRecipientAmountFen(validValues, employeeId),
      })),
    };
    openReview({ request, availableFen: getAvailableFen(company) });
  }

  const reviewUnconfirmedGrant = () => openReview({ request: unconfirmedGrant });

  function removeRecipients(employeeIds) {
    const remaining = recipients.filter(({ employeeId }) => !employeeIds.includes(employeeId));
    navigation.setParams({ recipients: remaining });
  }

  return (
    <ListPage
      action={
        <IconButton
          icon={RotateCcwClock}
          label={t('benefits.history.title')}
          onPress={() => navigation.navigate('GrantHistory')}
        />
      }
      list={{
        records: recipients.map((recipient) => ({ ...recipient, id: recipient.employeeId })),
      }}
      renderRow={(recipient) => (
        <RecipientAmountRow
          form={form}
          mode={values.mode}
          recipient={recipient}
          amountFen={getRecipientAmountFen(values, recipient.employeeId)}
        />
      )}
      footer={
        <GrantFooter
          recipientCount={recipients.length}
          totalFen={totalFen}
          invalidAmountCount={values.mode === 'each' && Object.keys(errors.amountsFen ?? {}).length}
          isDisabled={submission.isLoading}
          onPress={unconfirmedGrant ? reviewUnconfirmedGrant : form.submitWith(reviewNewGrant)}
        />
      }
    >
      {unconfirmedGrant && !review && (
        <Notice
          hue="warning"
          message={t('benefits.grant.unconfirmed')}
          action={{ label: t('benefits.funds.review'), onPress: reviewUnconfirmedGrant }}
        />
      )}
      <FundsCard company={company} />
      <RecipientsRow
        recipients={recipients}
        isMissing={isSubmitted && recipients.length === 0}
        onPress={() => navigation.navigate('GrantRecipients', { recipients })}
      />
      <GrantFields form={form} mode={values.mode} onChangeMode={changeMode} />
      <GrantReviewSheet
        review={review}
        submission={submission}
        onTopUp={(amountFen) => navigation.navigate('TopUp', { amountFen })}
        onRemoveRecipients={removeRecipients}
        onClose={() => setReview(null)}
      />
      {discardSheet}
    </ListPage>
  );
}

/** The parameter `recipients` is `[{ employeeId, name, department, employeeNumber }]`. */
export function GrantScreen({ navigation, route }) {
  const recipients = route.params?.recipients ?? NO_RECIPIENTS;
  return (
    <CompanyGate>
      {(company) => <GrantForm company={company} recipients={recipients} navigation={navigation} />}
    </CompanyGate>
  );
}
