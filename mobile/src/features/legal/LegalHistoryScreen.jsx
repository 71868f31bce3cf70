import { randomUUID } from 'expo-crypto';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SquarePen from 'lucide-react-native/icons/square-pen';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Column, Row } from '../../components/Layout';
import { ListPage } from '../../components/ListPage';
import { ListRow } from '../../components/ListRow';
import { useSession } from '../../data/SessionProvider';
import { useEditMutation } from '../../data/use-edits';
import { useRecords } from '../../data/use-records';
import { useFormat } from '../../i18n/use-format';

export function LegalHistoryScreen({ navigation }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const { userId } = useSession();
  const list = useRecords({
    collection: 'LegalThread',
    filters: [['ownerId', '==', userId]],
    orderBy: ['updatedAt', 'desc'],
    withEncryptedFields: true,
  });
  const [deletingId, setDeletingId] = useState(null);
  const deletion = useEditMutation({ onSuccess: () => setDeletingId(null) });

  const openThread = (threadId) => navigation.popTo('LegalAssistant', { threadId });
  const newThreadAction = {
    label: t('legal.history.new'),
    onPress: () => openThread(randomUUID()),
  };

  const renderRow = (thread) => (
    <Row gap="xs">
      <Column isFlexible>
        <ListRow
          icon={MessagesSquare}
          title={thread.title}
          subtitle={formatTimestamp(thread.updatedAt)}
          trailing={false}
          onPress={() => openThread(thread.id)}
        />
      </Column>
      <IconButton
        icon={Trash2}
        label={t('legal.history.deleteThread', { title: thread.title })}
        tone="tertiary"
        isPlain
        onPress={() => setDeletingId(thread.id)}
      />
    </Row>
  );

  return (
    <>
      <ListPage
        list={list}
        renderRow={renderRow}
        action={<IconButton icon={SquarePen} {...newThreadAction} />}
        empty={{
          icon: MessagesSquare,
          title: t('legal.history.emptyTitle'),
          message: t('legal.history.emptyMessage'),
          action: newThreadAction,
        }}
      />
      <ConfirmSheet
        isOpen={deletingId !== null}
        icon={Trash2}
        hue="danger"
        title={t('legal.history.deleteTitle')}
        message={t('legal.history.deleteMessage')}
        confirmLabel={t('common.delete')}
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={() =>
          deletion.mutate({ collection: 'LegalThread', action: 'delete', recordId: deletingId })
        }
        onClose={() => setDeletingId(null)}
      />
    </>
  );
}
