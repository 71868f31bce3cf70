import { randomUUID } from 'expo-crypto';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/Button';
import { DeleteRecordButton } from '../../components/DeleteRecordButton';
import { Column, Row } from '../../components/Layout';
import { ListPage } from '../../components/ListPage';
import { ListRow } from '../../components/ListRow';
import { useSession } from '../../data/SessionProvider';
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
      <DeleteRecordButton
        isInRow
        collection="LegalThread"
        recordId={thread.id}
        label={t('legal.history.deleteThread', { title: thread.title })}
        title={t('legal.history.deleteTitle')}
        message={t('legal.history.deleteMessage')}
      />
    </Row>
  );

  return (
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
  );
}
