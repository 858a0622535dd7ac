import type { ComponentProps } from 'react';

import { TextField } from '@/components';
import { useLayout } from '@/hooks/useLayout';

const TWO_LINE_HEIGHT = 76;

/** A field for a short text that wraps. Its minimum height follows the font scale. */
export function WrappingField(props: ComponentProps<typeof TextField>) {
  const { fontScale } = useLayout();
  return <TextField multiline style={{ minHeight: TWO_LINE_HEIGHT * fontScale }} {...props} />;
}
