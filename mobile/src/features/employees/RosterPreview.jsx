import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmployeeAvatar, EmployeeStatusBadge } from './EmployeeRow';
import { AppText } from '../../components/AppText';
import { Button, TextButton } from '../../components/Button';
import { LegendRow, StackedBar } from '../../components/charts/Bars';
import { SegmentedField } from '../../components/fields/SegmentedField';
import { IconTile } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { ListPage } from '../../components/ListPage';
import { ListRow } from '../../components/ListRow';
import { ErrorNotice } from '../../components/Notice';
import { SurfaceCard } from '../../components/SurfaceCard';
import { joinCaption } from '../../i18n/join-caption';
import { useFormat } from '../../i18n/use-format';

const HUES_BY_GROUP = { added: 'success', existing: 'neutral', errors: 'danger' };
const GROUPS = Object.keys(HUES_BY_GROUP);

function ErrorRow({ error, hasSheetName }) {
  const { t } = useTranslation();
  const { sheet, row, name, code, field, value } = error;
  const title = [hasSheetName && sheet, t('employees.import.row', { row }), name];
  const replace = { field: field && t(`employees.fields.${field}`), value };
  return (
    <ListRow
      icon={CircleAlert}
      hue="danger"
      title={joinCaption(...title)}
      subtitle={t(`employees.import.rowErrors.${code}`, { replace })}
      subtitleLineCount={0}
    />
  );
}

function PreviewRow({ employee }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { name, department, employeeNumber, idLast4, hireDate, status } = employee;
  const details = t('employees.import.details', { idLast4, hireDate: formatDay(hireDate) });
  const assignment = joinCaption(department, employeeNumber);
  return (
    <ListRow
      leading={<EmployeeAvatar employee={employee} />}
      title={name}
      subtitle={[assignment, details].filter(Boolean).join('\n')}
      subtitleLineCount={0}
      trailing={status && <EmployeeStatusBadge employee={employee} />}
    />
  );
}

function RosterSummary({ fileName, result, isImporting, onChangeFile }) {
  const { t } = useTranslation();
  return (
    <SurfaceCard>
      <Row>
        <IconTile icon={FileSpreadsheet} hue="success" />
        <AppText variant="strong" numberOfLines={2} style={{ flex: 1 }}>
          {fileName}
        </AppText>
        <TextButton
          label={t('employees.import.changeFile')}
          isDisabled={isImporting}
          onPress={onChangeFile}
        />
      </Row>
      <StackedBar
        segments={GROUPS.map((group) => ({
          hue: HUES_BY_GROUP[group],
          value: result[group].length,
        }))}
      />
      {GROUPS.map((group) => (
        <LegendRow
          key={group}
          hue={HUES_BY_GROUP[group]}
          label={t(`employees.import.groups.${group}`)}
          note={t(`employees.import.groupHints.${group}`)}
        >
          <AppText variant="strong">{result[group].length}</AppText>
        </LegendRow>
      ))}
    </SurfaceCard>
  );
}

/** What an import of the file would do, row by row. `importing` is the mutation behind `onImport`. */
export function RosterPreview({ fileName, result, importing, onImport, onChangeFile }) {
  const { t } = useTranslation();
  const filledGroups = GROUPS.filter((name) => result[name].length > 0);
  const [group, setGroup] = useState(result.errors.length > 0 ? 'errors' : filledGroups[0]);
  const records = result[group].map((row) => ({ ...row, id: `${row.sheet}:${row.row}` }));
  const hasSheetName =
    new Set(GROUPS.flatMap((name) => result[name].map((row) => row.sheet))).size > 1;
  const count = result.added.length;

  const renderRow = (row) =>
    group === 'errors' ? (
      <ErrorRow error={row} hasSheetName={hasSheetName} />
    ) : (
      <PreviewRow employee={row} />
    );
  const footer = (
    <>
      <ErrorNotice error={importing.error} />
      <Button
        label={
          count > 0 ? t('employees.import.submit', { count }) : t('employees.import.nothingNew')
        }
        isDisabled={count === 0}
        isLoading={importing.isPending}
        onPress={onImport}
      />
    </>
  );
  return (
    <ListPage list={{ records }} renderRow={renderRow} footer={footer}>
      <RosterSummary {...{ fileName, result, onChangeFile }} isImporting={importing.isPending} />
      {filledGroups.length > 1 && (
        <SegmentedField
          label={t('employees.import.title')}
          options={filledGroups.map((value) => ({
            value,
            label: t(`employees.import.groups.${value}`),
          }))}
          value={group}
          onChange={setGroup}
        />
      )}
    </ListPage>
  );
}
