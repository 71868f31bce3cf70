import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { LIMITS } from '@xincheng/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RosterPreview } from './RosterPreview';
import { Button } from '../../components/Button';
import { FileField } from '../../components/fields/FileField';
import { ListRow } from '../../components/ListRow';
import { ErrorNotice, Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { EmptyView } from '../../components/QueryView';
import { RowGroup } from '../../components/SurfaceCard';
import { useIsOnline } from '../../data/connection';
import { useCallableMutation, useCallFunction } from '../../data/use-callable';
import { useUploadMutation } from '../../data/use-upload';
import { useServices } from '../../services/context';
import { CompanyGate } from '../company';

const IMPORT_TIMEOUT_MS = 180_000;
const APPEARANCES_BY_TIP = {
  columns: { icon: ListChecks, hue: 'accent' },
  privacy: { icon: Lock, hue: 'teal' },
  repeat: { icon: Repeat, hue: 'info' },
};

function TemplateButton() {
  const { t, i18n } = useTranslation();
  const { files } = useServices();
  const callFunction = useCallFunction();
  const download = useMutation({
    mutationFn: async () =>
      files.shareFile(await callFunction('getRosterTemplate', { language: i18n.language })),
  });
  return (
    <>
      <ErrorNotice error={download.error} />
      <Button
        label={t('employees.import.template')}
        icon={Download}
        variant="tonal"
        isLoading={download.isPending}
        onPress={() => download.mutate()}
      />
    </>
  );
}

function FilePickerPage({ upload }) {
  const { t } = useTranslation();
  return (
    <Page>
      <FileField
        label={t('employees.import.pickFile')}
        hint={t('employees.import.pickFileHint', { limit: LIMITS.rosterRowCount })}
        isLoading={upload.isPending}
        isDisabled={!useIsOnline()}
        onPress={() => upload.mutate()}
      />
      <ErrorNotice error={upload.error} />
      <RowGroup>
        {Object.entries(APPEARANCES_BY_TIP).map(([name, appearance]) => (
          <ListRow
            key={name}
            title={t(`employees.import.tips.${name}.title`)}
            subtitle={t(`employees.import.tips.${name}.text`)}
            subtitleLineCount={0}
            {...appearance}
          />
        ))}
      </RowGroup>
      <TemplateButton />
    </Page>
  );
}

function ImportResultPage({ result, onRestart }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const footer = (
    <Button label={t('employees.import.showList')} onPress={() => navigation.popTo('Employees')} />
  );
  return (
    <Page footer={footer}>
      <EmptyView
        icon={CircleCheck}
        hue="success"
        title={t('employees.import.done', { count: result.added.length })}
        message={t('employees.import.doneHint')}
      />
      {result.errors.length > 0 && (
        <Notice
          hue="warning"
          message={t('employees.import.skipped', { count: result.errors.length })}
          action={{ label: t('employees.import.again'), onPress: onRestart }}
        />
      )}
    </Page>
  );
}

function RosterImport({ companyId }) {
  const callFunction = useCallFunction();
  const importing = useCallableMutation('importRoster', { timeoutMs: IMPORT_TIMEOUT_MS });
  const [preview, setPreview] = useState(null);
  // No type filter: Android and chat apps label CSV and XLSX files with many different MIME types.
  const upload = useUploadMutation({
    handleUpload: async (file) => ({
      file,
      result: await callFunction('importRoster', { companyId, file, isPreview: true }),
    }),
    // A cancelled picker resolves to null, which keeps the current preview.
    onSuccess: (nextPreview) => nextPreview && setPreview(nextPreview),
  });

  function pickAnotherFile() {
    importing.reset();
    upload.mutate();
  }

  function restartImport() {
    setPreview(null);
    pickAnotherFile();
  }

  if (importing.data) return <ImportResultPage result={importing.data} onRestart={restartImport} />;
  if (!preview || upload.isPending || upload.error) return <FilePickerPage upload={upload} />;
  const { file, result } = preview;
  return (
    <RosterPreview
      fileName={file.name}
      result={result}
      importing={importing}
      onImport={() => importing.mutate({ companyId, file, isPreview: false })}
      onChangeFile={pickAnotherFile}
    />
  );
}

export function RosterImportScreen() {
  return <CompanyGate>{(company) => <RosterImport companyId={company.id} />}</CompanyGate>;
}
