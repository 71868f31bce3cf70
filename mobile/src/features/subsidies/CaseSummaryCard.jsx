import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { ErrorNotice, Notice } from '../../components/Notice';
import { SurfaceCard } from '../../components/SurfaceCard';
import { AiLabel, AiStatusNotice, useAiMutation } from '../ai';

function MaterialList({ title, materials }) {
  if (materials.length === 0) return null;
  return (
    <Column gap="xs">
      <AppText variant="label">{title}</AppText>
      {materials.map((material, index) => (
        <Row key={index} gap="sm" align="flex-start">
          <Icon icon={CircleDashed} size={18} />
          <Column isFlexible>
            <AppText variant="small" tone="secondary" selectable>
              {material}
            </AppText>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

/** The model's draft for the order's adviser. It is not stored, since the case moves on. */
export function CaseSummaryCard({ orderId }) {
  const { t } = useTranslation();
  const summary = useAiMutation('aiCaseSummary');
  const draft = summary.data?.result;
  return (
    <SurfaceCard title={t('subsidies.case.title')} accessory={draft && <AiLabel />}>
      {draft ? (
        <>
          <AppText variant="small" selectable>
            {draft.summary}
          </AppText>
          <MaterialList title={t('subsidies.case.missing')} materials={draft.missingMaterials} />
          <MaterialList
            title={t('subsidies.case.suggested')}
            materials={draft.suggestedMaterials}
          />
          {!draft.hasClientText && <Notice message={t('subsidies.case.noClientText')} />}
        </>
      ) : (
        <AppText variant="small" tone="tertiary">
          {t('subsidies.case.hint')}
        </AppText>
      )}
      <AiStatusNotice status={summary.data?.status} />
      <ErrorNotice error={summary.error} />
      <Button
        variant="tonal"
        icon={Sparkles}
        label={t(draft ? 'subsidies.case.redraft' : 'subsidies.case.draft')}
        isLoading={summary.isPending}
        onPress={() => summary.startRequest({ orderId })}
      />
      {summary.consentSheet}
    </SurfaceCard>
  );
}
