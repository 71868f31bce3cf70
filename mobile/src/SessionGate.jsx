import { onAuthStateChanged } from 'firebase/auth';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { BrandMark } from './components/BrandMark';
import { Column } from './components/Layout';
import { ErrorView } from './components/QueryView';
import { StandalonePage } from './components/StandalonePage';
import { SessionProvider, useSession } from './data/SessionProvider';
import { ProfileContext } from './data/use-profile';
import { useRecord } from './data/use-records';
import { FEATURES } from './feature-list';
import { RoleScreen, SignInScreen, SignOutButton } from './features/account';
import { AppNavigator } from './navigation/AppNavigator';
import { selectRoutes } from './navigation/routes';
import { useServices } from './services/context';
import { useTheme } from './theme';

const GUEST_ROUTES = selectRoutes(FEATURES, null);
const BACKGROUND_TASKS = FEATURES.flatMap((feature) => feature.backgroundTasks ?? []);

function LaunchView() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <StandalonePage>
      <Column gap="xl" align="center">
        <BrandMark size={88} />
        <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} />
      </Column>
    </StandalonePage>
  );
}

function SignedInApp() {
  const { userId } = useSession();
  const query = useRecord('Profile', userId, { withEncryptedFields: true, isMirrored: true });
  const role = query.record?.role;
  const routes = useMemo(() => selectRoutes(FEATURES, role), [role]);
  const [isNewUser, setIsNewUser] = useState(false);

  if (query.isLoading) return <LaunchView />;
  if (query.error) {
    return (
      <StandalonePage>
        <ErrorView error={query.error} onRetry={query.refetch} />
        <SignOutButton />
      </StandalonePage>
    );
  }
  if (!role) return <RoleScreen onChoose={() => setIsNewUser(true)} />;
  return (
    <ProfileContext value={query.record}>
      <AppNavigator routes={routes} openingRouteName={isNewUser ? 'ProfileSetup' : undefined} />
      {BACKGROUND_TASKS.map((Task, index) => (
        <Task key={index} />
      ))}
    </ProfileContext>
  );
}

/** Shows the app for the signed-in user or for a guest, and starts afresh when the user changes. */
export function SessionGate() {
  const { firebase } = useServices();
  const [authState, setAuthState] = useState(null);

  useEffect(
    () => onAuthStateChanged(firebase.auth, (user) => setAuthState({ userId: user?.uid })),
    [firebase],
  );

  if (!authState) return <LaunchView />;
  const { userId } = authState;
  return (
    <SessionProvider key={userId} userId={userId}>
      {userId ? <SignedInApp /> : <AppNavigator routes={GUEST_ROUTES} guestScreen={SignInScreen} />}
    </SessionProvider>
  );
}
