import { createOrderActionSchema, sumBy } from '@xincheng/domain';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TransferDetails } from './TransferDetails';
import { usePriceText } from './use-services';
import { AmountText } from '../../components/AmountText';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { BoundField, useSchemaForm } from '../../components/fields/form';
import { MoneyField } from '../../components/fields/NumberField';
import { TextField } from '../../components/fields/TextField';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { useCallableMutation, useCallableQuery } from '../../data/use-callable';

const DESTRUCTIVE_ACTIONS = ['cancel', 'reject_transfer'];

function AmountHeading({ amountFen }) {
  return (
    <Column align="center">
      <AmountText amountFen={amountFen} variant="display" isMaskable={false} />
    </Column>
  );
}

function ActionFields({ order, action, form, account }) {
  const { t } = useTranslation();
  const shownPriceFen = useWatch({ control: form.control, name: 'priceFen' });
  const formatPrice = usePriceText();
  const noteField = (
    <BoundField form={form} name="note" as={TextField} label={t('orders.actionNote')} />
  );
  switch (action) {
    case 'quote':
      return (
        <>
          <BoundField form={form} name="priceFen" as={MoneyField} label={t('orders.quote.price')} />
          <BoundField
            form={form}
            name="note"
            as={TextField}
            label={t('orders.quote.scope')}
            isMultiline
          />
        </>
      );
    case 'accept_quote':
      return <AmountHeading amountFen={shownPriceFen} />;
    case 'report_transfer':
      return <TransferDetails order={order} account={account} />;
    case 'confirm_transfer':
      return <AmountHeading amountFen={order.priceFen} />;
    case 'confirm_refund': {
      const pendingRefunds = order.refunds.filter(({ status }) => status === 'pending');
      return (
        <>
          <AmountHeading amountFen={sumBy(pendingRefunds, ({ amountFen }) => amountFen)} />
          {noteField}
        </>
      );
    }
    default:
      return (
        <>
          {action === 'cancel' && order.payment && (
            <Notice
              message={t('orders.refund.onCancel', { price: formatPrice(order.payment.amountFen) })}
            />
          )}
          {noteField}
        </>
      );
  }
}

/** The button of one action of the transition table, with the sheet that confirms it. */
export function OrderActionButton({ order, action, isMain = false }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const form = useSchemaForm(createOrderActionSchema(action), { priceFen: null, note: '' });
  const update = useCallableMutation('updateOrder', { onSuccess: () => setIsOpen(false) });
  const isTransfer = action === 'report_transfer';
  const account = useCallableQuery('getTransferAccount', {}, { enabled: isTransfer && isOpen });
  const hue = DESTRUCTIVE_ACTIONS.includes(action) ? 'danger' : 'accent';
  const isRequote = action === 'quote' && order.status === 'quoted';
  const label = isRequote ? t('orders.quote.revise') : t(`orders.actions.${action}.label`);

  // After a refused price the sheet shows the new quote, which may arrive later than the error.
  const hasPriceChanged = update.error?.code === 'order_price_changed';
  const { setValue } = form;
  useEffect(() => {
    if (hasPriceChanged) setValue('priceFen', order.priceFen);
  }, [hasPriceChanged, order.priceFen, setValue]);

  function openSheet() {
    // The client accepts the price of this moment. The server refuses it if the quote then changes.
    if (order.priceFen !== null) setValue('priceFen', order.priceFen);
    update.reset();
    setIsOpen(true);
  }

  return (
    <>
      <Button
        label={label}
        variant={isMain ? 'filled' : 'tonal'}
        hue={hue}
        isFlexible={isMain}
        onPress={openSheet}
      />
      <ConfirmSheet
        isOpen={isOpen}
        title={label}
        message={t(`orders.actions.${action}.message`, { reference: order.reference })}
        hue={hue}
        confirmLabel={t(`orders.actions.${action}.confirm`)}
        cancelLabel={t('orders.notNow')}
        isLoading={update.isPending}
        isConfirmDisabled={isTransfer && !account.data}
        error={update.error}
        onConfirm={form.submitWith((values) =>
          update.mutate({ ...values, orderId: order.id, action }),
        )}
        onClose={() => setIsOpen(false)}
      >
        <ActionFields order={order} action={action} form={form} account={account} />
      </ConfirmSheet>
    </>
  );
}
