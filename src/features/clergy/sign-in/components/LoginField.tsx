import type { ComponentProps } from 'react';

import { TextField } from '@/components';

export function LoginField(props: ComponentProps<typeof TextField>) {
  return (
    <TextField
      autoCapitalize="none"
      autoComplete="username"
      autoCorrect={false}
      inputMode="email"
      maxLength={254}
      {...props}
    />
  );
}
