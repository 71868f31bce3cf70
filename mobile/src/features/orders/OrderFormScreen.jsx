import { LIMITS } from '@xincheng/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MaterialFileField } from './MaterialFileField';
import { useOrderForm } from './use-order-form';
import { useCatalogueService, usePriceText } from './use-services';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { BoundField } from '../../components/fields/form';
import { SegmentedField } from '../../components/fields/SegmentedField';
import { TextField } from '../../components/fields/TextField';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { ErrorNotice, Footnote, Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { QueryPage } from '../../components/QueryPage';
import { RowGroup, SurfaceCard } from '../../components/SurfaceCard';
import { useProfile } from '../../data/use-profile';
import { joinCaption } from '../../i18n/join-caption';
import { useFormat } from '../../i18n/use-format';
import { ServiceTile } from '../advisers';
import { CompanyGate } from '../company';

function MaterialFields({ materials, orderForm: { form, getFiles, setFiles } }) {
  const { t } = useTranslation();
  const { localizeText } = useFormat();
  const formatLabel = ({ label, isRequired }) =>
    isRequired ? localizeText(label) : t('orders.optional', { label: localizeText(label) });
  const textMaterials = materials.filter(({ kind }) => kind === 'text');
  const fileMaterials = materials.filter(({ kind }) => kind === 'file');
  return (
    <>
      <SurfaceCard title={t('orders.form.details')}>
        {textMaterials.map((material) => (
          <BoundField
            key={material.id}
            form={form}
            name={`answers.${material.id}`}
            as={TextField}
            label={formatLabel(material)}
          />
        ))}
      </SurfaceCard>
      {fileMaterials.length > 0 && (
        <SurfaceCard title={t('orders.form.files')}>
          <AppText variant="caption" tone="tertiary">
            {t('orders.form.filesHint', { limit: LIMITS.uploadBytes / 1024 / 1024 })}
          </AppText>
          {fileMaterials.map((material) => (
            <MaterialFileField
              key={material.id}
              label={formatLabel(material)}
              value={getFiles(material.id)}
              onChange={(files) => setFiles(material.id, files)}
            />
          ))}
        </SurfaceCard>
      )}
    </>
  );
}

function OrderFormFooter({ service, orderForm: { creation, submitOrder } }) {
  const { t } = useTranslation();
  const formatPrice = usePriceText();
  return (
    <>
      <ErrorNotice error={creation.error} />
      <Row gap="lg">
        <Column gap="none" accessible>
          <AppText variant="caption" tone="tertiary">
            {t('orders.form.total')}
          </AppText>
          <AppText variant="heading" tone="accent">
            {formatPrice(service.priceFen)}
          </AppText>
        </Column>
        <Button
          label={t('orders.form.submit')}
          isFlexible
          isLoading={creation.isPending}
          onPress={submitOrder}
        />
      </Row>
    </>
  );
}

/** `company` is set for a service that only a company can order. */
function OrderForm({ service, company, params }) {
  const { t } = useTranslation();
  const { localizeText } = useFormat();
  const profile = useProfile();
  const [audience, setAudience] = useState(params.audience ?? 'company');
  const canChooseAudience = service.audiences.length > 1 && Boolean(profile.companyId);
  const chosenCompanyId = canChooseAudience && audience === 'company' ? profile.companyId : null;
  const orderForm = useOrderForm({ service, companyId: company?.id ?? chosenCompanyId });
  return (
    <Page footer={<OrderFormFooter service={service} orderForm={orderForm} />}>
      <RowGroup>
        <ListRow
          leading={<ServiceTile iconName={service.icon} />}
          title={localizeText(service.name)}
          subtitle={joinCaption(company?.name, localizeText(service.duration))}
        />
      </RowGroup>
      {canChooseAudience && (
        <SegmentedField
          label={t('orders.audienceLabel')}
          options={service.audiences.map((value) => ({
            value,
            label: t(`orders.form.audiences.${value}`),
          }))}
          value={audience}
          onChange={setAudience}
        />
      )}
      <MaterialFields materials={service.materials} orderForm={orderForm} />
      <BoundField
        form={orderForm.form}
        name="note"
        as={TextField}
        label={t('orders.form.note')}
        isMultiline
      />
      <Footnote>{t(`orders.service.terms.${service.pricing}`)}</Footnote>
      {orderForm.discardSheet}
    </Page>
  );
}

/** Its params are `serviceId`, and optionally the `audience` to start with. */
export function OrderFormScreen({ route: { params } }) {
  const { t } = useTranslation();
  const { role } = useProfile();
  const query = useCatalogueService(params.serviceId);
  const { service } = query;
  if (!service) return <QueryPage query={query} />;
  if (service.audiences.includes('individual'))
    return <OrderForm service={service} params={params} />;
  if (role === 'adviser') {
    return (
      <Page>
        <Notice message={t('orders.form.staffCannotOrder')} />
      </Page>
    );
  }
  return (
    <CompanyGate>
      {(company) => <OrderForm service={service} company={company} params={params} />}
    </CompanyGate>
  );
}
