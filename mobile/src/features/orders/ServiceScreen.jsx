import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Paperclip from 'lucide-react-native/icons/paperclip';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';

import { CheckLine } from './CheckLine';
import { useCatalogueService, usePriceText } from './use-services';
import { AmountText } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/HeroCard';
import { Divider, Row } from '../../components/Layout';
import { Footnote } from '../../components/Notice';
import { Page } from '../../components/Page';
import { QueryView } from '../../components/QueryView';
import { SurfaceCard } from '../../components/SurfaceCard';
import { useProfile } from '../../data/use-profile';
import { useFormat } from '../../i18n/use-format';
import { useOpenRoute } from '../../navigation/routes';

function ServiceHero({ service }) {
  const { t } = useTranslation();
  const { localizeText } = useFormat();
  const formatPrice = usePriceText();
  return (
    <HeroCard
      label={t(`orders.service.priceLabels.${service.pricing}`)}
      caption={localizeText(service.summary)}
      stats={[{ label: t('orders.service.duration'), value: localizeText(service.duration) }]}
    >
      {service.pricing === 'fixed' ? (
        <AmountText
          amountFen={service.priceFen}
          variant="display"
          tone="onHero"
          decimals="auto"
          isMaskable={false}
        />
      ) : (
        <AppText variant="largeTitle" tone="onHero">
          {formatPrice(service.priceFen)}
        </AppText>
      )}
    </HeroCard>
  );
}

function ServiceDetails({ service }) {
  const { t } = useTranslation();
  const { localizeText } = useFormat();
  return (
    <>
      <ServiceHero service={service} />
      <SurfaceCard title={t('orders.service.inclusions')}>
        {service.inclusions.map((text) => (
          <CheckLine key={text.zh} icon={CircleCheck} tone="success" text={localizeText(text)} />
        ))}
        <Divider />
        <CheckLine
          icon={CircleMinus}
          text={t('orders.service.exclusion')}
          detail={localizeText(service.exclusion)}
        />
      </SurfaceCard>
      <SurfaceCard title={t('orders.service.materials')}>
        {service.materials.map(({ id, kind, label, isRequired }) => (
          <CheckLine
            key={id}
            icon={kind === 'file' ? Paperclip : PenLine}
            tone="accent"
            text={
              isRequired
                ? localizeText(label)
                : t('orders.optional', { label: localizeText(label) })
            }
          />
        ))}
      </SurfaceCard>
      <Footnote>{t(`orders.service.terms.${service.pricing}`)}</Footnote>
    </>
  );
}

export function ServiceScreen({ route }) {
  const { t } = useTranslation();
  const { localizeText } = useFormat();
  const openRoute = useOpenRoute();
  const { role } = useProfile();
  const query = useCatalogueService(route.params.serviceId);
  const { service } = query;
  // An adviser cannot have a company to order for.
  const canOrder = service && (role !== 'adviser' || service.audiences.includes('individual'));
  const footer = canOrder && (
    <Row align="stretch">
      {role !== 'adviser' && (
        <Button
          label={t('orders.askAdviser')}
          variant="tonal"
          onPress={() => openRoute('AdviserChat')}
        />
      )}
      <Button
        label={t('orders.service.order')}
        isFlexible
        onPress={() => openRoute('OrderForm', route.params)}
      />
    </Row>
  );
  return (
    <Page title={service && localizeText(service.name)} footer={footer}>
      <QueryView query={query}>{() => <ServiceDetails service={service} />}</QueryView>
    </Page>
  );
}
