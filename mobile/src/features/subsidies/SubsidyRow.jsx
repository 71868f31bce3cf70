import Anchor from 'lucide-react-native/icons/anchor';
import Award from 'lucide-react-native/icons/award';
import House from 'lucide-react-native/icons/house';
import Rocket from 'lucide-react-native/icons/rocket';
import ShieldPlus from 'lucide-react-native/icons/shield-plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { StatusBadge } from '../../components/Badge';
import { IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../i18n/use-format';
import { useOpenRoute } from '../../navigation/routes';
import { SPACING } from '../../theme';

export const CATEGORY_STYLES = {
  retention: { icon: Anchor, hue: 'accent' },
  hiring: { icon: UserPlus, hue: 'info' },
  startup: { icon: Rocket, hue: 'pink' },
  insurance: { icon: ShieldPlus, hue: 'teal' },
  skills: { icon: Award, hue: 'warning' },
  housing: { icon: House, hue: 'info' },
};

const HUES_BY_STATE = { renewal_unknown: 'warning', unconfirmed: 'neutral', expired: 'neutral' };

/** It renders nothing for a current programme. */
export function SubsidyStateBadge({ state }) {
  const { t } = useTranslation();
  if (state === 'current') return null;
  return <StatusBadge hue={HUES_BY_STATE[state]} label={t(`subsidies.states.${state}.label`)} />;
}

/** A programme in a list. `match` is an entry of `matchSubsidies`. */
export function SubsidyRow({ match, audience }) {
  const { t } = useTranslation();
  const { localizeText } = useFormat();
  const openRoute = useOpenRoute();
  const { subsidy, state, verdict, isRuledOut } = match;
  const { icon, hue } = CATEGORY_STYLES[subsidy.category];
  return (
    <Touchable
      style={styles.row}
      onPress={() => openRoute('Subsidy', { subsidyId: subsidy.id, audience })}
    >
      <Row align="flex-start">
        <IconTile icon={icon} hue={isRuledOut ? 'neutral' : hue} />
        <Column gap="xs" isFlexible>
          <AppText variant="strong">{localizeText(subsidy.name)}</AppText>
          <AppText variant="small" tone="secondary">
            {subsidy.amount ? localizeText(subsidy.amount.label) : t('subsidies.noAmount')}
          </AppText>
          <Row gap="xs" isWrapping>
            {verdict === 'may_qualify' && !isRuledOut && (
              <StatusBadge hue="success" label={t('subsidies.verdicts.may_qualify.title')} />
            )}
            <StatusBadge
              hue={subsidy.regionPrefix ? 'accent' : 'neutral'}
              label={localizeText(subsidy.regionName)}
            />
            <SubsidyStateBadge state={state} />
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md } });
