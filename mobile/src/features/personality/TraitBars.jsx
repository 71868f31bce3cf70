import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { LegendRow, StackedBar } from '../../components/charts/Bars';
import { Column, Row } from '../../components/Layout';
import { SurfaceCard } from '../../components/SurfaceCard';
import { useFormat } from '../../i18n/use-format';

const HUES = ['accent', 'info', 'teal', 'pink'];

/** A dimension with two poles. The stronger pole has `hue`. */
function AxisBar({ name, poles, hue }) {
  const total = poles[0].count + poles[1].count;
  const firstPercent = Math.round((100 * poles[0].count) / total);
  const isStronger = (pole) => pole.count > total / 2;
  const renderPole = (pole, percent, align) => (
    <Column isFlexible>
      <AppText
        variant={isStronger(pole) ? 'label' : 'small'}
        tone={isStronger(pole) ? hue : 'tertiary'}
        align={align}
      >
        {`${pole.name} ${percent}%`}
      </AppText>
    </Column>
  );
  return (
    <Column gap="xs" accessible>
      <Row gap="sm">
        {renderPole(poles[0], firstPercent, 'left')}
        <AppText variant="caption" tone="tertiary">
          {name}
        </AppText>
        {renderPole(poles[1], 100 - firstPercent, 'right')}
      </Row>
      <StackedBar
        segments={poles.map((pole) => ({
          value: pole.count,
          hue: isStronger(pole) ? hue : 'skeleton',
        }))}
      />
    </Column>
  );
}

/** A dimension with more than two traits. */
function ShareBar({ traits }) {
  const { t } = useTranslation();
  const getHue = (index) => HUES[index % HUES.length];
  return (
    <>
      <StackedBar
        segments={traits.map(({ count }, index) => ({ value: count, hue: getHue(index) }))}
      />
      {traits.map(({ name, count }, index) => (
        <LegendRow key={name} hue={getHue(index)} label={name}>
          <AppText variant="label">{t('personality.choiceCount', { count })}</AppText>
        </LegendRow>
      ))}
    </>
  );
}

export function TraitBars({ dimensions, traitCounts }) {
  const { t } = useTranslation();
  const { localizeText } = useFormat();
  return (
    <SurfaceCard title={t('personality.leanings')}>
      {dimensions.map((dimension, index) => {
        const traits = dimension.traits.map(({ id, name }) => ({
          name: localizeText(name),
          count: traitCounts[id],
        }));
        if (traits.length > 2) return <ShareBar key={index} traits={traits} />;
        const hue = HUES[index % HUES.length];
        return <AxisBar key={index} name={localizeText(dimension.name)} poles={traits} hue={hue} />;
      })}
    </SurfaceCard>
  );
}
