import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Gift from 'lucide-react-native/icons/gift';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { RowGroup, SectionHeading } from '../../components/SurfaceCard';

const FEATURES = [
  { key: 'benefits', icon: Gift, hue: 'pink' },
  { key: 'employees', icon: Users, hue: 'accent' },
  { key: 'hiring', icon: FilePenLine, hue: 'info' },
  { key: 'subsidies', icon: HandCoins, hue: 'warning' },
];

/** What a company admin can do, for a user who is not one yet. */
export function CompanyFeatureList() {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('company.setup.featuresTitle')} />
      <RowGroup>
        {FEATURES.map(({ key, ...iconProps }) => (
          <ListRow
            key={key}
            {...iconProps}
            title={t(`company.setup.features.${key}.title`)}
            subtitle={t(`company.setup.features.${key}.message`)}
          />
        ))}
      </RowGroup>
    </>
  );
}
