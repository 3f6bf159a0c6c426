import type { ReactElement } from 'react';

import { TemplateGrid } from '@/features/edit-reminder/ui';
import { useWording } from '@/shared/hooks';
import { openScreen, type ScreenProps } from '@/shared/navigation';
import { Screen } from '@/shared/ui';

export function TemplatePickerScreen({ route }: ScreenProps<'TemplatePicker'>): ReactElement {
  const { t } = useWording();
  const hints = route.params;
  return (
    <Screen title={t('templates.title')}>
      <TemplateGrid
        first={hints?.vehicleId ? 'vehicle' : hints?.tenantId ? 'rental' : undefined}
        onPick={(templateId) => openScreen('ReminderEditor', { ...hints, templateId })}
      />
    </Screen>
  );
}
