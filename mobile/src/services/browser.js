import { createURL } from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';

export const browser = {
  /** Returns the deep link that opens the route whose `linkPath` is `path`. */
  createReturnUrl: (path) => createURL(path),

  /** Opens `url`. Resolves to the URL that returned to the app, or null when the user closed it. */
  async openSession(url, returnUrl) {
    const result = await WebBrowser.openAuthSessionAsync(url, returnUrl, {
      preferEphemeralSession: true,
    });
    return result.type === 'success' ? result.url : null;
  },

  openPage: (url) => WebBrowser.openBrowserAsync(url),
};
