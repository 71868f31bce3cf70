import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsentTerms } from './ConsentTerms';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useCallableMutation } from '../../data/use-callable';
import { useProfile } from '../../data/use-profile';

/**
 * `runWithConsent(action)` runs `action` at once when the user has consented to AI processing, and
 * else after the server has recorded the consent. Render `consentSheet` in the screen.
 */
export function useAiConsent() {
  const { t } = useTranslation();
  const hasConsent = Boolean(useProfile().aiConsentedAt);
  const [pendingAction, setPendingAction] = useState(null);
  const setConsent = useCallableMutation('setAiConsent', {
    onSuccess() {
      setPendingAction(null);
      pendingAction();
    },
  });

  function runWithConsent(action) {
    if (hasConsent) action();
    else setPendingAction(() => action);
  }

  const consentSheet = (
    <ConfirmSheet
      isOpen={pendingAction !== null}
      title={t('ai.consent.title')}
      confirmLabel={t('ai.consent.confirm')}
      cancelLabel={t('ai.consent.cancel')}
      isLoading={setConsent.isPending}
      error={setConsent.error}
      onConfirm={() => setConsent.mutate({ isGranted: true })}
      onClose={() => setPendingAction(null)}
    >
      <ConsentTerms />
    </ConfirmSheet>
  );
  return { hasConsent, runWithConsent, consentSheet };
}

/**
 * A mutation of the AI callable `name`. `startRequest(input)` asks for consent if needed, and adds
 * the app's `language` to the input. Render `consentSheet` in the screen.
 */
export function useAiMutation(name, options) {
  const { i18n } = useTranslation();
  const { runWithConsent, consentSheet } = useAiConsent();
  const mutation = useCallableMutation(name, options);
  const startRequest = (input, callbacks) =>
    runWithConsent(() => mutation.mutate({ ...input, language: i18n.language }, callbacks));
  return { ...mutation, startRequest, consentSheet };
}
