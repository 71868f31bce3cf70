import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useProfile } from '../../data/use-profile';

/**
 * Leaves a create or join form for the workspace once the Profile names a company. The call's
 * result comes too early or never: the workspace route exists only after the Profile's new role.
 */
export function useLeaveWhenJoined(leaveScreen) {
  const navigation = useNavigation();
  const hasCompany = Boolean(useProfile().companyId);
  useEffect(() => {
    if (!hasCompany) return undefined;
    // The navigator registers the admin routes in an effect that runs after this one.
    const timer = setTimeout(() => leaveScreen(() => navigation.popTo('Workspace')));
    return () => clearTimeout(timer);
  }, [hasCompany, leaveScreen, navigation]);
}
