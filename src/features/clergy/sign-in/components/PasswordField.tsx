import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, TextField } from '@/components';

export function PasswordField(props: ComponentProps<typeof TextField>) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      maxLength={200}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          variant="plain"
          icon={isVisible ? 'eye-slash' : 'eye'}
          label={t(isVisible ? 'clergy.signIn.hidePassword' : 'clergy.signIn.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
