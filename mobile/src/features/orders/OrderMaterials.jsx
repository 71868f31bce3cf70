import { getOrderThreadId } from '@xincheng/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useTranslation } from 'react-i18next';

import { CheckLine } from './CheckLine';
import { useOpenOrderRoute } from './use-open-order-route';
import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/Button';
import { ErrorNotice } from '../../components/Notice';
import { SurfaceCard } from '../../components/SurfaceCard';
import { useFormat } from '../../i18n/use-format';
import { useAttachmentPicker, useOutbox } from '../advisers';

/** The order's materials list. A missing file is uploaded from here into the order's chat. */
export function OrderMaterials({ order, canUpload }) {
  const { t } = useTranslation();
  const { localizeText } = useFormat();
  const outbox = useOutbox(getOrderThreadId(order.id));
  const openOrderRoute = useOpenOrderRoute(order.id);
  const picker = useAttachmentPicker((file, { id: materialId, label }) => {
    outbox.addEntry({ text: localizeText(label), file, materialId });
    openOrderRoute('OrderChat');
  });

  function renderMaterial(material) {
    const { id, kind, isRequired, isProvided } = material;
    const label = localizeText(material.label);
    const uploadButton = (
      <TextButton
        label={t('orders.materials.uploadShort')}
        aria-label={t('orders.materials.upload', { label })}
        onPress={() => picker.mutate(material)}
      />
    );
    return (
      <CheckLine
        key={id}
        icon={isProvided ? CircleCheck : CircleDashed}
        tone={isProvided ? 'success' : 'tertiary'}
        text={isRequired ? label : t('orders.optional', { label })}
        detail={order.answers[id] || t(`orders.materials.${isProvided ? 'provided' : 'missing'}`)}
        trailing={canUpload && kind === 'file' && uploadButton}
      />
    );
  }

  const providedCount = order.materials.filter(({ isProvided }) => isProvided).length;
  return (
    <SurfaceCard
      title={t('orders.materials.title')}
      accessory={
        <AppText variant="small" tone="tertiary">
          {`${providedCount}/${order.materials.length}`}
        </AppText>
      }
    >
      {order.materials.map(renderMaterial)}
      <ErrorNotice error={picker.error} />
    </SurfaceCard>
  );
}
