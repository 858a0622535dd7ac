import { useTranslation } from 'react-i18next';

import { HeroScreen, LabeledButton } from '@/components';
import type { ClergyScreenProps } from '@/types/routes/clergy';

import { SignInForm } from '../components/SignInForm';
import { SignInHero } from '../components/SignInHero';

export function SignInScreen({ navigation }: ClergyScreenProps<'SignIn'>) {
  const { t } = useTranslation();

  return (
    <HeroScreen hero={<SignInHero />} isForm>
      <SignInForm />
      <LabeledButton
        variant="outlined"
        label={t('clergy.signIn.forgotPassword')}
        onPress={() => navigation.navigate('PasswordReset')}
      />
    </HeroScreen>
  );
}
