import type { ReactElement } from 'react';

import { CATEGORY_LOOKS } from '@/entities/reminder/ui';
import { useWording } from '@/shared/hooks';

import type { HistoryFilter } from '../history/filter';
import type { MedicineTally } from '../history/medicines';
import { countOf, totalOf } from '../history/tallies';
import { FigureCard, FigureLine } from './figure-card';
import { openHistory } from './open-listing';
import { ShareBar } from './share-bar';
import { describeShare } from './words';

interface MedicineCardProps {
  title: string;
  medicine: MedicineTally;
  filter: HistoryFilter;
}

export function MedicineCard({ title, medicine, filter }: MedicineCardProps): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const { reminder, times, streak } = medicine;
  const total = totalOf(times);
  const own = { ...filter, reminderId: reminder.id };
  return (
    <FigureCard
      title={title}
      note={t('statistics.medicine.taken', { share: describeShare(total.done, total, wording) })}
    >
      {times.map((dose) => (
        <ShareBar
          key={dose.time}
          label={format.time(dose.time)}
          value={describeShare(dose.done, dose, wording)}
          share={dose.done / countOf(dose)}
          tone={CATEGORY_LOOKS.medicine.tone}
          onPress={() => openHistory({ ...own, doseTime: dose.time })}
        />
      ))}
      <FigureLine
        label={t('statistics.medicine.streak')}
        value={
          streak.isLonger
            ? t('statistics.medicine.overAYear')
            : t('statistics.medicine.doses', { count: streak.doses })
        }
        onPress={() => openHistory(streak.filter)}
      />
    </FigureCard>
  );
}
