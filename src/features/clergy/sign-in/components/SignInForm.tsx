import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, type TextInputInstance } from 'react-native';

import { LabeledButton, MessageBanner, SurfaceCard } from '@/components';
import { getErrorStatus } from '@/services/api/errors';
import { useSessionStore } from '@/services/session/sessionStore';
import { spacing } from '@/theme';

import { useSignInMutation } from '../hooks/useSignInMutation';
import { AuthErrorBanner } from './AuthErrorBanner';
import { LoginField } from './LoginField';
import { PasswordField } from './PasswordField';

export function SignInForm() {
  const { t } = useTranslation();
  const hasExpired = useSessionStore((state) => state.hasExpired);
  const { mutate: signIn, error, isPending } = useSignInMutation();
  const passwordRef = useRef<TextInputInstance>(null);
  const [login, setLogin] = useState('');
  const [password, setPassword] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);

  const submitForm = () => {
    setIsSubmitted(true);
    if (!login.trim() || !password || isPending) return;
    Keyboard.dismiss();
    signIn({ login, password });
  };

  return (
    <SurfaceCard isRaised style={styles.card}>
      {hasExpired && !isSubmitted && (
        <MessageBanner
          tone="info"
          title={t('clergy.signIn.expiredTitle')}
          message={t('clergy.signIn.expiredMessage')}
        />
      )}
      <LoginField
        label={t('clergy.signIn.login')}
        value={login}
        onChangeText={setLogin}
        error={isSubmitted && !login.trim() ? t('clergy.signIn.loginRequired') : undefined}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField
        ref={passwordRef}
        label={t('clergy.signIn.password')}
        value={password}
        onChangeText={setPassword}
        error={isSubmitted && !password ? t('clergy.signIn.passwordRequired') : undefined}
        isInvalid={(isSubmitted && !password) || getErrorStatus(error) === 401}
        enterKeyHint="go"
        onSubmitEditing={submitForm}
      />
      {error && <AuthErrorBanner error={error} />}
      <LabeledButton label={t('clergy.signIn.submit')} isLoading={isPending} onPress={submitForm} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.lg, paddingVertical: 20 } });
