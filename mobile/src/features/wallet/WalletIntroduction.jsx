import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';

import { IntroCard } from '../../components/IntroCard';
import { ListRow } from '../../components/ListRow';
import { Footnote } from '../../components/Notice';
import { RowGroup } from '../../components/SurfaceCard';
import { useProfile } from '../../data/use-profile';
import { useOpenRoute } from '../../navigation/routes';

const SELLING_POINTS = [
  { key: 'spending', icon: Store, hue: 'teal' },
  { key: 'value', icon: BadgePercent, hue: 'pink' },
  { key: 'privacy', icon: ShieldCheck, hue: 'info' },
];

/** The Wallet screen of a user who has joined no company. */
export function WalletIntroduction() {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { role } = useProfile();
  return (
    <>
      <IntroCard
        label={t('wallet.introduction.label')}
        title={t('wallet.introduction.title')}
        caption={t('wallet.introduction.message')}
        action={{
          label: t('wallet.introduction.join'),
          icon: Ticket,
          onPress: () => openRoute('JoinWallet'),
        }}
      />
      {role === 'admin' && (
        <RowGroup>
          <ListRow
            icon={Send}
            title={t('wallet.introduction.adminTitle')}
            subtitle={t('wallet.introduction.adminMessage')}
            onPress={() => openRoute('Benefits')}
          />
        </RowGroup>
      )}
      <RowGroup>
        {SELLING_POINTS.map(({ key, icon, hue }) => (
          <ListRow
            key={key}
            icon={icon}
            hue={hue}
            title={t(`wallet.introduction.points.${key}.title`)}
            subtitle={t(`wallet.introduction.points.${key}.message`)}
            subtitleLineCount={3}
          />
        ))}
      </RowGroup>
      <Footnote>{t('wallet.introduction.noCode')}</Footnote>
    </>
  );
}
