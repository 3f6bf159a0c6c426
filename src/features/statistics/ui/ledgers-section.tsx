import { type ReactElement, useState } from 'react';

import { DEBT_DIRECTIONS, DEBTS_TOPIC, type DebtTotals } from '@/entities/debt';
import { CATEGORY_LOOKS } from '@/entities/reminder/ui';
import { TENANTS_TOPIC } from '@/entities/tenant';
import { VEHICLES_TOPIC } from '@/entities/vehicle';
import { useWording } from '@/shared/hooks';
import { dotted } from '@/shared/i18n';
import type { DateSpan } from '@/shared/time';
import { Caption, chooseOne, Notice, WhenLoaded } from '@/shared/ui';

import {
  readDebtTotals,
  readRentFigures,
  readVehicleFigures,
  type RentFigures,
  type VehicleFigures,
} from '../ledgers';
import { AmountChart, GraphPanel } from './graph-panel';
import { FigureCard, FigureLine } from './figure-card';
import { openListing } from './open-listing';
import { useFigures } from './use-figures';
import { useRangeWords } from './words';

const RENT_FIGURES = ['expected', 'received', 'pending'] as const;

interface VehicleCardProps extends VehicleFigures {
  onChoose(vehicleId: string | undefined): void;
}

function VehicleCard({
  range,
  vehicles,
  vehicleId,
  amount,
  months,
  onChoose,
}: VehicleCardProps): ReactElement {
  const { t, format } = useWording();
  const rangeWords = useRangeWords();
  const all = t('statistics.vehicles.all');
  const open = (dates: DateSpan): void => openListing({ of: 'expenses', range: dates, vehicleId });
  const choose = async (): Promise<void> => {
    const choices = vehicles.map(({ id, name, regNumber }) => ({
      value: id,
      label: name,
      detail: regNumber,
    }));
    const chosen = await chooseOne<string | null>(
      t('statistics.vehicles.choose'),
      [{ value: null, label: all }, ...choices],
      vehicleId ?? null,
    );
    if (chosen !== undefined) onChoose(chosen ?? undefined);
  };
  return (
    <AmountChart
      title={t('statistics.vehicles.title')}
      tone={CATEGORY_LOOKS.vehicle.tone}
      months={months}
      onOpen={open}
    >
      <FigureLine
        label={rangeWords(range)}
        value={format.money(amount)}
        onPress={() => open(range)}
      />
      {vehicles.length > 1 && (
        <FigureLine
          label={t('statistics.vehicles.choose')}
          detail={vehicles.find(({ id }) => id === vehicleId)?.name ?? all}
          onPress={choose}
        />
      )}
    </AmountChart>
  );
}

function RentCard({ range, totals, months }: RentFigures): ReactElement {
  const { t, format } = useWording();
  const rangeWords = useRangeWords();
  return (
    <GraphPanel
      title={t('statistics.rent.title')}
      unit="money"
      series={[
        { label: t('statistics.rent.received'), tone: 'good' },
        { label: t('statistics.rent.pending'), tone: 'caution' },
      ]}
      bars={months.map((month) => ({
        range: month.range,
        values: [month.totals.received, month.totals.pending],
        figures: dotted(
          ...RENT_FIGURES.map(
            (figure) => `${t(`statistics.rent.${figure}`)} ${format.money(month.totals[figure])}`,
          ),
        ),
      }))}
      onOpen={(touched) => openListing({ of: 'rent', range: touched, figure: 'expected' })}
    >
      <Caption className="pt-3">{rangeWords(range)}</Caption>
      {RENT_FIGURES.map((figure) => (
        <FigureLine
          key={figure}
          label={t(`statistics.rent.${figure}`)}
          value={format.money(totals[figure])}
          onPress={() => openListing({ of: 'rent', range, figure })}
        />
      ))}
    </GraphPanel>
  );
}

function DebtCard({ totals }: { totals: DebtTotals }): ReactElement {
  const { t, format } = useWording();
  return (
    <FigureCard title={t('statistics.debts.title')} note={t('common.today')}>
      {DEBT_DIRECTIONS.map((direction) => (
        <FigureLine
          key={direction}
          label={t(`statistics.debts.${direction}`)}
          value={format.money(totals[direction])}
          onPress={() => openListing({ of: 'debts', direction })}
        />
      ))}
    </FigureCard>
  );
}

export function LedgerFigures({ range }: { range: DateSpan }): ReactElement {
  const { t } = useWording();
  const [vehicleId, setVehicleId] = useState<string>();
  const query = useFigures({
    key: ['ledgers', range, vehicleId],
    topics: [VEHICLES_TOPIC, TENANTS_TOPIC, DEBTS_TOPIC],
    load: ({ database }) =>
      database.read((reading) =>
        Promise.all([
          readVehicleFigures(reading, range, vehicleId),
          readRentFigures(reading, range),
          readDebtTotals(reading),
        ]),
      ),
  });
  return (
    <WhenLoaded query={query}>
      {([garage, rent, debts]) => {
        const hasVehicles = garage.vehicles.length > 0;
        const hasDebts = debts.lent + debts.borrowed > 0;
        return hasVehicles || rent || hasDebts ? (
          <>
            {hasVehicles && <VehicleCard {...garage} onChoose={setVehicleId} />}
            {rent && <RentCard {...rent} />}
            <DebtCard totals={debts} />
          </>
        ) : (
          <Notice
            icon="book-outline"
            tone="soft"
            title={t('statistics.noLedgers')}
            message={t('statistics.noLedgersHelp')}
          />
        );
      }}
    </WhenLoaded>
  );
}
