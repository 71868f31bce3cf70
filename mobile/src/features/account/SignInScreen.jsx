import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { AppError } from '@xincheng/domain';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { StatusBar } from 'expo-status-bar';
import Calculator from 'lucide-react-native/icons/calculator';
import Gift from 'lucide-react-native/icons/gift';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { runProviderAction, useSignInProviders } from './use-sign-in-providers';
import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { Button, TextButton } from '../../components/Button';
import { CheckboxField } from '../../components/fields/ToggleField';
import { BrandGradient } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { ErrorNotice, Notice } from '../../components/Notice';
import { SurfaceCard } from '../../components/SurfaceCard';
import { useOpenRoute } from '../../navigation/routes';
import { RADII, SPACING, useTheme } from '../../theme';

// On a shorter screen the highlights would push the consent checkbox out of view.
const MIN_HEIGHT_WITH_HIGHLIGHTS = 720;
const HIGHLIGHT_ICONS = { calculators: Calculator, benefits: Gift, assistants: Scale };

function BrandIntro() {
  const { t } = useTranslation();
  const isShortScreen = useWindowDimensions().height < MIN_HEIGHT_WITH_HIGHLIGHTS;
  return (
    <Column gap="xl" style={styles.intro}>
      <Column gap="sm" align="flex-start">
        <BrandMark size={isShortScreen ? 48 : 72} isOnHero />
        <AppText role="heading" variant="display" tone="onHero">
          {t('app.name')}
        </AppText>
        <AppText variant="heading" tone="onHeroMuted">
          {t('app.tagline')}
        </AppText>
      </Column>
      {!isShortScreen && (
        <Column>
          {Object.entries(HIGHLIGHT_ICONS).map(([name, icon]) => (
            <Row key={name}>
              <Icon icon={icon} tone="onHero" />
              <AppText variant="small" tone="onHero" style={styles.fill}>
                {t(`account.signIn.highlights.${name}`)}
              </AppText>
            </Row>
          ))}
        </Column>
      )}
    </Column>
  );
}

function ProviderButton({ provider, isLoading, onPress }) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  // Apple's button has no busy state.
  if (provider.id === 'apple' && isLoading) {
    return <Button label={t('account.signIn.inProgress')} variant="neutral" isLoading />;
  }
  if (provider.id === 'apple') {
    return (
      <AppleAuthenticationButton
        buttonType={AppleAuthenticationButtonType.SIGN_IN}
        buttonStyle={AppleAuthenticationButtonStyle[isDark ? 'WHITE' : 'BLACK']}
        cornerRadius={RADII.control}
        style={styles.appleButton}
        onPress={onPress}
      />
    );
  }
  return (
    <Button
      label={t('account.signIn.wechat')}
      icon={MessageCircle}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}

export function SignInScreen() {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const openRoute = useOpenRoute();
  const isFocused = useIsFocused();
  const providers = useSignInProviders();
  const [hasConsent, setHasConsent] = useState(false);
  const signIn = useMutation({
    mutationFn(provider) {
      if (!hasConsent) throw new AppError('consent_required', 'The terms are not accepted');
      return runProviderAction(provider.signIn);
    },
  });

  function startSignIn(provider) {
    if (!signIn.isPending) signIn.mutate(provider);
  }

  function changeConsent(value) {
    setHasConsent(value);
    signIn.reset();
  }

  const insetStyle = { paddingTop: top + SPACING.lg, paddingBottom: bottom + SPACING.lg };
  return (
    <BrandGradient style={styles.fill}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView contentContainerStyle={[styles.content, insetStyle]}>
        <BrandIntro />
        <SurfaceCard>
          <ErrorNotice error={signIn.error} />
          {providers?.length === 0 && <Notice message={t('account.signIn.noProvider')} />}
          {providers?.map((provider) => (
            <ProviderButton
              key={provider.id}
              provider={provider}
              isLoading={signIn.isPending && signIn.variables === provider}
              onPress={() => startSignIn(provider)}
            />
          ))}
          <Button
            label={t('account.signIn.continueAsGuest')}
            variant="tonal"
            onPress={() => openRoute('Calculators')}
          />
          <CheckboxField
            label={t('account.signIn.consent')}
            value={hasConsent}
            onChange={changeConsent}
          />
          <Row gap="xl" justify="center">
            {['service', 'privacy'].map((document) => (
              <TextButton
                key={document}
                role="link"
                label={t(`account.terms.${document}.title`)}
                onPress={() => openRoute('Terms', { document })}
              />
            ))}
          </Row>
        </SurfaceCard>
      </ScrollView>
    </BrandGradient>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  intro: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg, paddingBottom: SPACING.xl },
  appleButton: { height: 48 },
});
