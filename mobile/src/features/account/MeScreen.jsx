import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { StatusBadge } from '../../components/Badge';
import { IconTile, InitialAvatar } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { MaskButton } from '../../components/MaskButton';
import { Page } from '../../components/Page';
import { RowGroup, SurfaceCard } from '../../components/SurfaceCard';
import { useProfile } from '../../data/use-profile';
import { useFormat } from '../../i18n/use-format';
import { useSectionRoutes } from '../../navigation/routes';
import { RouteRow } from '../../navigation/SectionRows';
import { SPACING } from '../../theme';

const AVATAR_SIZE = 72;

export function MeScreen() {
  const { t } = useTranslation();
  const { formatCity } = useFormat();
  const { displayName, role, cityCode } = useProfile();
  const routes = useSectionRoutes('me');
  return (
    <Page action={<MaskButton />}>
      <SurfaceCard style={{ paddingVertical: SPACING.xl }}>
        <Column gap="sm" align="center">
          {displayName ? (
            <InitialAvatar name={displayName} size={AVATAR_SIZE} />
          ) : (
            <IconTile icon={User} size={AVATAR_SIZE} isRound />
          )}
          <AppText variant="title" align="center">
            {displayName || t('account.me.unnamed')}
          </AppText>
          <Row gap="sm">
            <StatusBadge label={t(`roles.${role}`)} />
            {cityCode && <StatusBadge label={formatCity(cityCode)} hue="neutral" />}
          </Row>
        </Column>
      </SurfaceCard>
      <RowGroup>
        {routes.map((route) => (
          <RouteRow key={route.name} route={route} />
        ))}
      </RowGroup>
    </Page>
  );
}
