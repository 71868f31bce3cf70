import { useMutation } from '@tanstack/react-query';
import { addMonthsToDay, toChinaMonth } from '@xincheng/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonRow } from './rows';
import { StatementSummary } from './StatementSummary';
import { AmountText, useFormatAmount } from '../../components/AmountText';
import { AppText } from '../../components/AppText';
import { Button, IconButton } from '../../components/Button';
import { Row } from '../../components/Layout';
import { ListPage } from '../../components/ListPage';
import { MaskButton } from '../../components/MaskButton';
import { ErrorNotice } from '../../components/Notice';
import { SectionHeading } from '../../components/SurfaceCard';
import { useCallableQuery, useCallFunction } from '../../data/use-callable';
import { useFormat } from '../../i18n/use-format';
import { useServices } from '../../services/context';
import { CompanyGate } from '../company';

function MonthStepper({ month, lastMonth, onChange }) {
  const { t } = useTranslation();
  const { formatMonth } = useFormat();
  const stepMonth = (monthCount) => onChange(addMonthsToDay(month, monthCount).slice(0, 7));
  return (
    <Row justify="center">
      <IconButton
        icon={ChevronLeft}
        label={t('benefits.statement.previousMonth')}
        tone="accent"
        isPlain
        onPress={() => stepMonth(-1)}
      />
      <AppText variant="strong" aria-live="polite">
        {formatMonth(month)}
      </AppText>
      <IconButton
        icon={ChevronRight}
        label={t('benefits.statement.nextMonth')}
        tone="accent"
        isPlain
        isDisabled={month >= lastMonth}
        onPress={() => stepMonth(1)}
      />
    </Row>
  );
}

function EmployeeTotalRow({ total }) {
  const { t } = useTranslation();
  const formatAmount = useFormatAmount();
  const { refundedFen, netFen } = total;
  return (
    <PersonRow
      person={total}
      note={
        refundedFen > 0 &&
        t('benefits.statement.lessRefunds', { amount: formatAmount(refundedFen) })
      }
      trailing={<AmountText amountFen={netFen} />}
    />
  );
}

function MonthlyStatement({ company }) {
  const { t, i18n } = useTranslation();
  const { files } = useServices();
  const callFunction = useCallFunction();
  const [currentMonth] = useState(() => toChinaMonth(new Date().toISOString()));
  const [month, setMonth] = useState(currentMonth);
  const input = { companyId: company.id, month };
  const query = useCallableQuery('getBenefitStatement', input, { gcTime: 0 });
  const statement = query.data;
  const employeeTotals = statement?.employees ?? [];
  const exportFile = useMutation({
    async mutationFn() {
      const fileInput = { ...input, withFile: true, language: i18n.language };
      const { file } = await callFunction('getBenefitStatement', fileInput);
      await files.shareFile(file);
    },
  });

  return (
    <ListPage
      action={<MaskButton />}
      list={{ ...query, records: employeeTotals.map((row) => ({ ...row, id: row.employeeId })) }}
      renderGroupHeader={() => (
        <SectionHeading
          title={t('benefits.statement.byEmployee')}
          variant="strong"
          accessory={
            <AppText variant="caption" tone="tertiary">
              {t('benefits.statement.byEmployeeNote')}
            </AppText>
          }
        />
      )}
      renderRow={(total) => <EmployeeTotalRow total={total} />}
      footer={
        <>
          <ErrorNotice error={exportFile.error} />
          <Button
            label={t('benefits.export')}
            icon={Download}
            isLoading={exportFile.isPending}
            isDisabled={!statement}
            onPress={exportFile.mutate}
          />
        </>
      }
    >
      <MonthStepper month={month} lastMonth={currentMonth} onChange={setMonth} />
      {statement && <StatementSummary statement={statement} />}
    </ListPage>
  );
}

export function StatementScreen() {
  return <CompanyGate>{(company) => <MonthlyStatement company={company} />}</CompanyGate>;
}
