import { useMutation } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import FileDown from 'lucide-react-native/icons/file-down';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import { DocumentPaper } from './DocumentPaper';
import { Button, IconButton } from '../../components/Button';
import { DeleteRecordButton } from '../../components/DeleteRecordButton';
import { FieldMessage } from '../../components/fields/FieldFrame';
import { Row } from '../../components/Layout';
import { ErrorNotice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { QueryPage } from '../../components/QueryPage';
import { useCopyText } from '../../components/use-copy-text';
import { useIsOnline } from '../../data/connection';
import { useCallFunction } from '../../data/use-callable';
import { useRecord } from '../../data/use-records';
import { useOpenRoute } from '../../navigation/routes';
import { useServices } from '../../services/context';
import { LegalNotice } from '../legal';

function DocumentActions({ document: { id: documentId, template, fields, body, isPending } }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const copyText = useCopyText();
  const callFunction = useCallFunction();
  const openRoute = useOpenRoute();
  const isOnline = useIsOnline();
  const fileExport = useMutation({
    mutationFn: async () => files.shareFile(await callFunction('exportDocument', { documentId })),
  });
  const canExport = isOnline && !isPending;
  return (
    <>
      <ErrorNotice error={fileExport.error} />
      <FieldMessage hint={!canExport && t('documents.saved.exportAfterSync')} />
      <Row gap="sm">
        <IconButton
          icon={Pencil}
          label={t('common.edit')}
          onPress={() => openRoute('DocumentForm', { template, documentId, fields })}
        />
        <IconButton icon={Copy} label={t('documents.saved.copy')} onPress={() => copyText(body)} />
        <Button
          label={t('documents.saved.export')}
          icon={FileDown}
          isFlexible
          isDisabled={!canExport}
          isLoading={fileExport.isPending}
          onPress={fileExport.mutate}
        />
      </Row>
    </>
  );
}

export function DocumentScreen({ route }) {
  const { t } = useTranslation();
  const query = useRecord('Document', route.params.documentId, {
    withEncryptedFields: true,
    isMirrored: true,
  });
  const { record: document } = query;
  if (!document) return <QueryPage query={query} />;
  return (
    <Page
      title={t(`documents.templates.${document.template}.title`)}
      action={
        <DeleteRecordButton
          collection="Document"
          recordId={document.id}
          label={t('documents.saved.delete')}
          title={t('documents.saved.deleteTitle')}
          message={t('documents.saved.deleteMessage')}
        />
      }
      footer={<DocumentActions document={document} />}
    >
      <LegalNotice />
      <DocumentPaper blocks={document.blocks} />
    </Page>
  );
}
