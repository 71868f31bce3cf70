import { sumBy } from '@xincheng/domain';
import FileUp from 'lucide-react-native/icons/file-up';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button, TextButton } from '../../components/Button';
import { LegendRow, StackedBar } from '../../components/charts/Bars';
import { Row } from '../../components/Layout';
import { SurfaceCard } from '../../components/SurfaceCard';
import { useOpenRoute } from '../../navigation/routes';

const DEPARTMENT_HUES = ['accent', 'info', 'teal', 'pink'];

/** The largest departments, and everyone else as one part. */
function DepartmentChart({ company }) {
  const { t } = useTranslation();
  const largestParts = company.departments
    .slice(0, DEPARTMENT_HUES.length)
    .map(({ name, headcount }, index) => ({ name, value: headcount, hue: DEPARTMENT_HUES[index] }));
  const otherCount = company.headcount - sumBy(largestParts, (part) => part.value);
  const otherPart = { name: t('workspace.team.others'), value: otherCount, hue: 'muted' };
  const parts = [...largestParts, otherPart].filter((part) => part.value > 0);
  return (
    <>
      <StackedBar segments={parts} />
      {parts.map(({ name, value, hue }) => (
        <LegendRow key={hue} hue={hue} label={name}>
          <AppText variant="label">{t('employees.count', { count: value })}</AppText>
        </LegendRow>
      ))}
    </>
  );
}

export function TeamCard({ company }) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  return (
    <SurfaceCard
      title={t('workspace.team.title', { count: company.headcount })}
      accessory={
        <TextButton label={t('workspace.team.showAll')} onPress={() => openRoute('Employees')} />
      }
    >
      {company.departments.length > 0 && <DepartmentChart company={company} />}
      {company.headcount === 0 && (
        <AppText variant="small" tone="tertiary">
          {t('workspace.team.emptyHint')}
        </AppText>
      )}
      <Row gap="sm" align="stretch">
        <Button
          label={t('workspace.team.add')}
          icon={UserPlus}
          variant="tonal"
          isFlexible
          onPress={() => openRoute('AddEmployee')}
        />
        <Button
          label={t('workspace.team.import')}
          icon={FileUp}
          variant="tonal"
          isFlexible
          onPress={() => openRoute('RosterImport')}
        />
      </Row>
    </SurfaceCard>
  );
}
