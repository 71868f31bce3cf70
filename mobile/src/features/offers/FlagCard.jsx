import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatAmount, useFormatPrice } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { StatusBadge } from '../../components/Badge';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { SurfaceCard } from '../../components/SurfaceCard';
import { createStyleHook, RADII, SPACING, useTheme } from '../../theme';
import { AiLabel } from '../ai';
import { CitationList } from '../legal';
import { RISK_STYLES } from '../partners';

const SHOWN_CITATION_COUNT = 2;
// A line break between Latin words stays, since it is their only separator.
const WRAPPED_LINE_PATTERN = /\n(?![a-z])/gi;

/** Returns the figures that the rule compared as a sentence, or null when it compared none. */
function useFlagFigures({ code, details }) {
  const { t } = useTranslation();
  const formatAmount = useFormatAmount();
  const formatPrice = useFormatPrice();
  if (Object.keys(details).length === 0) return null;
  if (code === 'probation_pay_low') return t('offers.figures.percent', details);
  if (code === 'probation_too_long') {
    return details.maxMonths === 0
      ? t('offers.figures.noProbation')
      : t('offers.figures.probation', { count: details.maxMonths });
  }
  return t('offers.figures.wage', {
    wage: formatAmount(details.wageFen, { decimals: 'auto' }),
    minimum: formatPrice(details.minimumFen),
  });
}

function FlagCitations({ citations }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenCount = isExpanded ? 0 : citations.length - SHOWN_CITATION_COUNT;
  return (
    <Column gap="none" align="flex-start">
      <CitationList
        citations={hiddenCount > 0 ? citations.slice(0, SHOWN_CITATION_COUNT) : citations}
      />
      {hiddenCount > 0 && (
        <Chip
          hue="neutral"
          label={t('offers.result.moreCitations', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Column>
  );
}

/** One flag: the offer's own words, what to ask for, and the articles behind it. */
export function FlagCard({ flag }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const figures = useFlagFigures(flag);
  const { code, severity, quote, citations, explanation, isFromModel } = flag;
  const hue = severity === 'low' ? 'info' : RISK_STYLES[severity].hue;
  return (
    <SurfaceCard
      title={t(`offers.flags.${code}.title`)}
      accessory={<StatusBadge hue={hue} label={t(`offers.severities.${severity}`)} />}
    >
      <View style={[styles.quote, { borderLeftColor: colors[hue] }]}>
        <AppText variant="small" tone="secondary" selectable>
          {quote.replace(WRAPPED_LINE_PATTERN, '')}
        </AppText>
      </View>
      {figures && (
        <AppText variant="label" tone={hue}>
          {figures}
        </AppText>
      )}
      <Row gap="sm" align="flex-start">
        <Icon icon={MessageSquareText} tone="accent" size={18} />
        <Column gap="sm" align="flex-start" isFlexible>
          <AppText variant="small">{explanation || t(`offers.flags.${code}.advice`)}</AppText>
          {isFromModel && <AiLabel />}
        </Column>
      </Row>
      {citations.length > 0 && <FlagCitations citations={citations} />}
    </SurfaceCard>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  quote: {
    padding: SPACING.md,
    borderLeftWidth: 3,
    borderRadius: RADII.chip,
    backgroundColor: colors.inset,
  },
}));
