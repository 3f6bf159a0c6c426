import type { ReactElement } from 'react';

import { useWording } from '@/shared/hooks';
import { TextField, type TextFieldProps } from '@/shared/ui';

export function KmField(props: TextFieldProps): ReactElement {
  const { t } = useWording();
  return <TextField inputMode="numeric" selectTextOnFocus suffix={t('garage.unit')} {...props} />;
}
