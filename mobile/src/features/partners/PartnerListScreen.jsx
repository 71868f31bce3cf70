import { scorePartnerAnswers } from '@xincheng/domain';
import Plus from 'lucide-react-native/icons/plus';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { ScoreArc } from '../../components/charts/ScoreArc';
import { ListPage } from '../../components/ListPage';
import { ListRow } from '../../components/ListRow';
import { useRecords } from '../../data/use-records';
import { useFormat } from '../../i18n/use-format';
import { useOpenRoute } from '../../navigation/routes';
import { CompanyGate } from '../company';
import { RISK_STYLES, RiskBadge } from './RiskBadge';
import { IntroCard } from '../../components/IntroCard';
import { SectionHeading } from '../../components/SurfaceCard';

function PartnerRow({ check }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const openRoute = useOpenRoute();
  const { score, level } = scorePartnerAnswers(check.answers);
  return (
    <ListRow
      leading={<ScoreArc size="small" score={score} hue={RISK_STYLES[level].hue} />}
      title={check.name}
      subtitle={check.isPending ? t('common.pendingSync') : formatTimestamp(check.createdAt)}
      trailing={<RiskBadge level={level} />}
      onPress={() => openRoute('PartnerCheck', { checkId: check.id })}
    />
  );
}

function PartnerList({ companyId }) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const list = useRecords({
    collection: 'PartnerCheck',
    filters: [['companyId', '==', companyId]],
    orderBy: ['createdAt', 'desc'],
  });
  return (
    <ListPage
      list={list}
      renderRow={(check) => <PartnerRow check={check} />}
      empty={{
        icon: ShieldCheck,
        hue: 'teal',
        title: t('partners.empty.title'),
        message: t('partners.empty.message'),
      }}
    >
      <IntroCard
        label={t('partners.intro.label')}
        title={t('partners.intro.title')}
        caption={t('partners.intro.caption')}
        action={{
          label: t('partners.add'),
          icon: Plus,
          onPress: () => openRoute('NewPartnerCheck'),
        }}
      />
      <SectionHeading title={t('partners.history')} />
    </ListPage>
  );
}

export function PartnerListScreen() {
  return <CompanyGate>{(company) => <PartnerList companyId={company.id} />}</CompanyGate>;
}
