import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import FileDown from 'lucide-react-native/icons/file-down';
import FileX from 'lucide-react-native/icons/file-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentPaper } from './DocumentPaper';
import { Button, IconButton } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FieldMessage } from '../../components/fields/FieldFrame';
import { Row } from '../../components/Layout';
import { ErrorNotice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { EmptyView, QueryView } from '../../components/QueryView';
import { useSnackbar } from '../../components/Snackbar';
import { useIsOnline } from '../../data/connection';
import { useCallFunction } from '../../data/use-callable';
import { useEditMutation } from '../../data/use-edits';
import { useRecord } from '../../data/use-records';
import { useOpenRoute } from '../../navigation/routes';
import { useServices } from '../../services/context';
import { LegalNotice } from '../legal';

function DocumentActions({ document: { id: documentId, template, fields, body, isPending } }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const { showSuccess, showError } = useSnackbar();
  const callFunction = useCallFunction();
  const openRoute = useOpenRoute();
  const isOnline = useIsOnline();
  const fileExport = useMutation({
    mutationFn: async () => files.shareFile(await callFunction('exportDocument', { documentId })),
  });
  const copyBody = () =>
    setStringAsync(body).then(() => showSuccess(t('common.copied')), showError);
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
        <IconButton icon={Copy} label={t('documents.saved.copy')} onPress={copyBody} />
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

export function DocumentScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { showSuccess } = useSnackbar();
  const { documentId } = route.params;
  const query = useRecord('Document', documentId, { withEncryptedFields: true });
  const { record: document } = query;
  const [isDeleting, setIsDeleting] = useState(false);
  const deletion = useEditMutation({
    onSuccess() {
      showSuccess(t('common.deleted'));
      navigation.goBack();
    },
  });

  const renderContent = () =>
    document ? (
      <>
        <LegalNotice />
        <DocumentPaper blocks={document.blocks} />
      </>
    ) : (
      <EmptyView
        icon={FileX}
        hue="neutral"
        title={t('common.deleted')}
        message={t('errors.not_found')}
      />
    );

  return (
    <Page
      title={document && t(`documents.templates.${document.template}.title`)}
      action={
        document && (
          <IconButton
            icon={Trash2}
            label={t('documents.saved.delete')}
            onPress={() => setIsDeleting(true)}
          />
        )
      }
      footer={document && <DocumentActions document={document} />}
    >
      <QueryView query={query}>{renderContent}</QueryView>
      <ConfirmSheet
        isOpen={isDeleting}
        icon={Trash2}
        hue="danger"
        title={t('documents.saved.deleteTitle')}
        message={t('documents.saved.deleteMessage')}
        confirmLabel={t('common.delete')}
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={() =>
          deletion.mutate({ collection: 'Document', action: 'delete', recordId: documentId })
        }
        onClose={() => setIsDeleting(false)}
      />
    </Page>
  );
}
