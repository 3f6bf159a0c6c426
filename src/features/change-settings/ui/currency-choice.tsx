import { type ReactElement, useState } from 'react';

import { useWording } from '@/shared/hooks';
import { dotted } from '@/shared/i18n';
import { MenuGroup, MenuRow, raiseSheet, RadioRow, Text, TextField, useSaving } from '@/shared/ui';

import { currenciesIn, findCurrencies } from '../currencies';

function CurrencyChooser({ onChoose }: { onChoose(code: string): void }): ReactElement {
  const { t, format } = useWording();
  const [typed, setTyped] = useState('');
  const found = findCurrencies(typed, format.currency, format.locale);
  return (
    <>
      <TextField
        label={t('settings.currency.search')}
        hint={t('settings.currency.notConverted')}
        value={typed}
        onChange={setTyped}
        maxLength={40}
        autoCorrect={false}
        autoCapitalize="none"
      />
      {found.length === 0 ? (
        <Text tone="soft">{t('settings.currency.none')}</Text>
      ) : (
        <MenuGroup radioLabel={t('settings.currency.label')}>
          {found.map(({ code, name }) => (
            <RadioRow
              key={code}
              label={dotted(code, name)}
              isSelected={code === format.currency}
              onPress={() => onChoose(code)}
            />
          ))}
        </MenuGroup>
      )}
    </>
  );
}

export function CurrencyChoice(): ReactElement {
  const { t, format } = useWording();
  const { saveSettings } = useSaving();
  const label = t('settings.currency.label');
  const choose = async (): Promise<void> => {
    const currency = await raiseSheet<string>({
      title: label,
      content: (close) => <CurrencyChooser onChoose={close} />,
    });
    if (currency) await saveSettings({ currency });
  };
  const { code, name } = currenciesIn(format.locale)(format.currency);
  return (
    <MenuRow icon="cash" tone="good" label={label} detail={dotted(code, name)} onPress={choose} />
  );
}
