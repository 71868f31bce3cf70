import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { waitForListenerRemoval } from './connect-emulators';
import { usePreferences } from '../../mobile/src/data/PreferencesProvider';
import { FEATURES } from '../../mobile/src/feature-list';
import { navigationRef } from '../../mobile/src/navigation/AppNavigator';
import { navigateToRoute } from '../../mobile/src/navigation/routes';
import { useServices } from '../../mobile/src/services/context';
import { createWechatProvider } from '../../mobile/src/services/sign-in/wechat-provider';

const ROUTES = FEATURES.flatMap((feature) => feature.routes);

/** Exposes `globalThis.preview`, through which `npm run screenshots` drives the app. */
export function PreviewControls() {
  const { firebase } = useServices();
  const { updatePreferences } = usePreferences();

  useEffect(() => {
    globalThis.preview = {
      updatePreferences,
      signIn: (code) => createWechatProvider(firebase, { requestCode: () => code }).signIn(),
      async stopListeners() {
        onlineManager.setOnline(false);
        // The screens unsubscribe in the render that follows.
        await new Promise(requestAnimationFrame);
        await waitForListenerRemoval(firebase);
      },
      getRouteName: () => navigationRef.isReady() && navigationRef.getCurrentRoute().name,
      openRoute: (name, params) =>
        navigateToRoute(
          navigationRef,
          ROUTES.find((route) => route.name === name),
          params,
        ),
    };
  }, [firebase, updatePreferences]);

  return null;
}
