import { StackActions, useNavigation } from '@react-navigation/native';
import { createOrderFormSchema, getOrderThreadId } from '@xincheng/domain';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useSchemaForm } from '../../components/fields/form';
import { useDiscardGuard } from '../../components/use-discard-guard';
import { useCallableMutation } from '../../data/use-callable';
import { useFormat } from '../../i18n/use-format';
import { useOutbox } from '../advisers';

/** The state of the order form. A placed order opens its chat, where the picked files are sent. */
export function useOrderForm({ service, companyId }) {
  const navigation = useNavigation();
  const { localizeText } = useFormat();
  // One id for every attempt, so that a retry after a lost answer places no second order.
  const [orderId] = useState(randomUUID);
  const [filesByMaterialId, setFilesByMaterialId] = useState({});
  const outbox = useOutbox(getOrderThreadId(orderId));
  const emptyAnswers = Object.fromEntries(
    service.materials.filter(({ kind }) => kind === 'text').map(({ id }) => [id, '']),
  );
  const form = useSchemaForm(createOrderFormSchema(service), { answers: emptyAnswers, note: '' });
  const hasFiles = Object.values(filesByMaterialId).some((files) => files.length > 0);
  const { discardSheet, leaveScreen } = useDiscardGuard(form.formState.isDirty || hasFiles);

  function sendFilesAndOpenChat() {
    for (const { id: materialId, label } of service.materials) {
      for (const file of filesByMaterialId[materialId] ?? []) {
        outbox.addEntry({ text: localizeText(label), file, materialId });
      }
    }
    leaveScreen(() => navigation.dispatch(StackActions.replace('OrderChat', { orderId })));
  }

  const creation = useCallableMutation('createOrder', { onSuccess: sendFilesAndOpenChat });
  const request = { orderId, serviceId: service.id, companyId, shownPriceFen: service.priceFen };
  return {
    form,
    creation,
    discardSheet,
    submitOrder: form.submitWith((values) => creation.mutate({ ...request, ...values })),
    getFiles: (materialId) => filesByMaterialId[materialId] ?? [],
    setFiles: (materialId, files) =>
      setFilesByMaterialId((current) => ({ ...current, [materialId]: files })),
  };
}
