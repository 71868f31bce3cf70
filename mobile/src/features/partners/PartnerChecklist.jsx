import { PARTNER_ANSWERS, PARTNER_REGISTER_URLS, scorePartnerAnswers } from '@xincheng/domain';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { StatusBadge } from '../../components/Badge';
import { TextButton } from '../../components/Button';
import { SegmentedField } from '../../components/fields/SegmentedField';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { DividedList, SurfaceCard } from '../../components/SurfaceCard';
import { useServices } from '../../services/context';

const HUES_BY_ANSWER = { clear: 'success', found: 'danger', unchecked: 'neutral' };

function ChecklistItem({ line, onAnswer }) {
  const { t } = useTranslation();
  const { id, answer, points, earnedPoints, isCritical } = line;
  const title = t(`partners.items.${id}.title`);
  const options = PARTNER_ANSWERS.map((value) => ({
    value,
    label: t(`partners.answers.${value}`),
  }));
  return (
    <Column gap="sm">
      <Row align="flex-start">
        <Column gap="xxs" isFlexible>
          <AppText variant="label">{title}</AppText>
          <AppText variant="caption" tone="tertiary">
            {t(`partners.items.${id}.hint`)}
          </AppText>
        </Column>
        <StatusBadge
          hue={HUES_BY_ANSWER[answer]}
          label={t('partners.points', { earnedPoints, points })}
        />
      </Row>
      <SegmentedField label={title} options={options} value={answer} onChange={onAnswer} />
      {answer === 'found' && isCritical && <Notice hue="danger" message={t('partners.critical')} />}
    </Column>
  );
}

function RegisterCard({ register, children }) {
  const { t } = useTranslation();
  const { browser } = useServices();
  const title = t(`partners.registers.${register}`);
  const link = (
    <TextButton
      role="link"
      label={t('partners.openRegister')}
      aria-label={t('partners.openRegisterOf', { title })}
      onPress={() => browser.openPage(PARTNER_REGISTER_URLS[register])}
    />
  );
  return (
    <SurfaceCard title={title} accessory={link}>
      <DividedList>{children}</DividedList>
    </SurfaceCard>
  );
}

/** The checklist, one card per official register. `onChange` receives all the answers. */
export function PartnerChecklist({ answers, onChange }) {
  const { lines } = scorePartnerAnswers(answers);
  return Object.keys(PARTNER_REGISTER_URLS).map((register) => (
    <RegisterCard key={register} register={register}>
      {lines
        .filter((line) => line.register === register)
        .map((line) => (
          <ChecklistItem
            key={line.id}
            line={line}
            onAnswer={(answer) => onChange({ ...answers, [line.id]: answer })}
          />
        ))}
    </RegisterCard>
  ));
}
