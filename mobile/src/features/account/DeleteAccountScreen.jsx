import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from './use-sign-out';
import { useFormatAmount } from '../../components/AmountText';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { EmptyView, QueryView } from '../../components/QueryView';
import { RowGroup } from '../../components/SurfaceCard';
import { useCallableMutation, useCallableQuery } from '../../data/use-callable';

const DELETION_TIMEOUT_MS = 300_000;
const CONSEQUENCES = {
  removed: { icon: Trash, hue: 'danger' },
  kept: { icon: Archive, hue: 'neutral' },
};

/** A blocker's `amountFen` fills the placeholder `amount`; its other fields fill their own. */
function BlockerNotice({ blocker }) {
  const { t } = useTranslation();
  const formatAmount = useFormatAmount();
  const replace = { ...blocker, amount: formatAmount(blocker.amountFen ?? 0) };
  return (
    <Notice
      hue="warning"
      message={t(`deletionBlockers.${blocker.code}`, { count: blocker.count, replace })}
    />
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const signOutUser = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  const blockers = useCallableQuery('listDeletionBlockers', {}, { gcTime: 0 });
  const deletion = useCallableMutation('deleteAccount', {
    timeoutMs: DELETION_TIMEOUT_MS,
    onSuccess: signOutUser,
    onError: () => blockers.refetch(),
  });

  const footer = (
    <Button
      label={t('account.deletion.title')}
      hue="danger"
      isDisabled={blockers.data?.length !== 0}
      onPress={() => setIsConfirming(true)}
    />
  );
  return (
    <Page footer={footer}>
      <EmptyView
        icon={UserX}
        hue="danger"
        title={t('account.deletion.heading')}
        message={t('account.deletion.message')}
      />
      <QueryView query={blockers}>
        {() =>
          blockers.data.map((blocker, index) => <BlockerNotice key={index} blocker={blocker} />)
        }
      </QueryView>
      <RowGroup>
        {Object.entries(CONSEQUENCES).map(([name, appearance]) => (
          <ListRow
            key={name}
            title={t(`account.deletion.${name}.title`)}
            subtitle={t(`account.deletion.${name}.text`)}
            subtitleLineCount={0}
            {...appearance}
          />
        ))}
      </RowGroup>
      <ConfirmSheet
        isOpen={isConfirming}
        icon={UserX}
        hue="danger"
        title={t('account.deletion.confirmTitle')}
        message={t('account.deletion.confirmMessage')}
        confirmLabel={t('account.deletion.confirm')}
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate({})}
        onClose={() => setIsConfirming(false)}
      />
    </Page>
  );
}
