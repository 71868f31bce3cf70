import { DOCUMENT_TEMPLATES } from '@xincheng/domain';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';

import { TEMPLATE_ICONS } from './template-icons';
import { StatusBadge } from '../../components/Badge';
import { ListPage } from '../../components/ListPage';
import { ListRow } from '../../components/ListRow';
import { RowGroup, SectionHeading } from '../../components/SurfaceCard';
import { useSession } from '../../data/SessionProvider';
import { useRecords } from '../../data/use-records';
import { useFormat } from '../../i18n/use-format';
import { useOpenRoute } from '../../navigation/routes';

/** The templates of `audience`, then the documents that the user made from them. */
function DocumentList({ audience }) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  const { userId } = useSession();
  const openRoute = useOpenRoute();
  const templateIds = Object.keys(DOCUMENT_TEMPLATES).filter(
    (templateId) => DOCUMENT_TEMPLATES[templateId].audience === audience,
  );
  const list = useRecords({
    collection: 'Document',
    filters: [
      ['ownerId', '==', userId],
      ['template', 'in', templateIds],
    ],
    orderBy: ['createdAt', 'desc'],
    isMirrored: true,
  });

  const renderRow = ({ id, template, partyName, createdAt, isPending }) => (
    <ListRow
      {...TEMPLATE_ICONS[template]}
      title={partyName}
      subtitle={`${t(`documents.templates.${template}.title`)} · ${formatTimestamp(createdAt)}`}
      trailing={isPending ? <StatusBadge label={t('common.pendingSync')} hue="warning" /> : null}
      onPress={() => openRoute('Document', { documentId: id })}
    />
  );

  return (
    <ListPage
      list={list}
      renderRow={renderRow}
      empty={{
        icon: FolderOpen,
        title: t('documents.list.emptyTitle'),
        message: t('documents.list.emptyMessage'),
      }}
    >
      <RowGroup>
        {templateIds.map((template) => (
          <ListRow
            key={template}
            {...TEMPLATE_ICONS[template]}
            title={t(`documents.templates.${template}.title`)}
            subtitle={t(`documents.templates.${template}.description`)}
            onPress={() => openRoute('DocumentForm', { template })}
          />
        ))}
      </RowGroup>
      <SectionHeading title={t('documents.list.saved')} />
    </ListPage>
  );
}

export function DocumentListScreen() {
  return <DocumentList audience="individual" />;
}

export function ContractListScreen() {
  return <DocumentList audience="company" />;
}
