import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { runProviderAction, useSignInProviders } from './use-sign-in-providers';
import { StatusBadge } from '../../components/Badge';
import { TextButton } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { ErrorNotice } from '../../components/Notice';
import { RowGroup, SectionHeading } from '../../components/SurfaceCard';
import { useSession } from '../../data/SessionProvider';

function ProviderRow({ provider }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const status = useQuery({
    queryKey: [userId, 'isLinked', provider.id],
    queryFn: provider.isLinked,
  });
  const link = useMutation({
    mutationFn: () => runProviderAction(provider.link),
    onSuccess: () => status.refetch(),
  });
  const trailing = status.data ? (
    <StatusBadge label={t('account.providers.linked')} hue="success" />
  ) : (
    <TextButton
      label={t('account.providers.link')}
      isDisabled={!status.isSuccess || link.isPending}
      onPress={link.mutate}
    />
  );
  return (
    <>
      <ListRow title={t(`account.providers.names.${provider.id}`)} trailing={trailing} />
      <ErrorNotice error={link.error} />
    </>
  );
}

/** The sign-in providers of this device, each linked to the account or offering to be. */
export function LinkedProviders() {
  const { t } = useTranslation();
  const providers = useSignInProviders();
  if (!providers?.length) return null;
  return (
    <>
      <SectionHeading title={t('account.providers.title')} variant="label" />
      <RowGroup>
        {providers.map((provider) => (
          <ProviderRow key={provider.id} provider={provider} />
        ))}
      </RowGroup>
    </>
  );
}
