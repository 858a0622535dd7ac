import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  ArchTile,
  LabeledButton,
  Screen,
  ScreenHeader,
  ScreenScroll,
  StateView,
  SurfaceCard,
} from '@/components';
import { requestPasswordReset } from '@/services/api/generated';
import { spacing } from '@/theme';
import type { ClergyScreenProps } from '@/types/routes/clergy';

import { AuthErrorBanner } from '../components/AuthErrorBanner';
import { LoginField } from '../components/LoginField';

export function PasswordResetScreen({ navigation }: ClergyScreenProps<'PasswordReset'>) {
  const { t } = useTranslation();
  const [login, setLogin] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const resetMutation = useMutation({ mutationFn: () => requestPasswordReset({ login }) });

  const submitForm = () => {
    setIsSubmitted(true);
    if (login.trim() && !resetMutation.isPending) resetMutation.mutate();
  };

  return (
    <Screen>
      <ScreenHeader title={t('clergy.passwordReset.title')} />
      <ScreenScroll isForm>
        {resetMutation.isSuccess ? (
          <StateView
            icon="envelope-simple"
            title={t('clergy.passwordReset.sentTitle')}
            message={t('clergy.passwordReset.sentMessage')}
            action={{
              label: t('clergy.passwordReset.backToSignIn'),
              onPress: () => navigation.popTo('SignIn'),
            }}
          />
        ) : (
          <SurfaceCard style={styles.card}>
            <View style={styles.artwork}>
              <ArchTile icon="lock-key" palette="navy" />
            </View>
            <AppText color="textSecondary" align="center">
              {t('clergy.passwordReset.message')}
            </AppText>
            <LoginField
              label={t('clergy.passwordReset.login')}
              value={login}
              onChangeText={setLogin}
              error={isSubmitted && !login.trim() ? t('clergy.signIn.loginRequired') : undefined}
              enterKeyHint="send"
              onSubmitEditing={submitForm}
            />
            {resetMutation.error && <AuthErrorBanner error={resetMutation.error} />}
            <LabeledButton
              label={t('clergy.passwordReset.submit')}
              isLoading={resetMutation.isPending}
              onPress={submitForm}
            />
          </SurfaceCard>
        )}
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.lg }, artwork: { alignItems: 'center' } });
