import { screen } from '@testing-library/react-native';

import { buildEarning, buildReminder, buildVehicle } from '@test/builders';
import { fillField, pressButton, selectOption } from '@test/interactions';
import { renderApp } from '@test/render-app';
import { openSettings } from '@test/settings-screen';

describe('a first run on a pt-BR device', () => {
  let device;

  beforeEach(async () => {
    device = await renderApp({ locale: 'pt-BR' });
  });

  it('shows amounts in reais', () => {
    expect(screen.getByTestId('net-total')).toHaveTextContent('R$ 0,00');
  });

  it('seeds Portuguese categories', () => {
    const names = device.listRows('categories').map((category) => category.name);

    expect(names).toEqual([
      'Combustível',
      'Alimentação',
      'Internet',
      'Manutenção',
      'Taxas',
      'Outros',
    ]);
  });

  it('saves 12,50 as 1250 cents', async () => {
    await pressButton('+ Gasto');
    await fillField('Valor', '12,50');
    await pressButton('Salvar');

    expect(device.listRows('expenses')).toMatchObject([{ amountCents: 1_250 }]);
  });
});

it('shows English text with local formats for a language without a catalog', async () => {
  await renderApp({
    locale: 'de-DE',
    records: { earnings: [buildEarning({ amountCents: 123_456 })] },
  });

  expect(screen.getByText('Net balance')).toBeVisible();
  expect(screen.getByTestId('net-total')).toHaveTextContent('1.234,56 €');
});

describe('after a change to Spanish', () => {
  let device;

  beforeEach(async () => {
    device = await openSettings({
      records: { vehicles: [buildVehicle()], reminders: [buildReminder()] },
    });
    await pressButton('Language and region');
    await selectOption('Español (México)');
  });

  it('translates the open screen', () => {
    expect(screen.getByRole('heading', { name: 'Idioma y región' })).toBeVisible();
  });

  it('translates the scheduled notifications', () => {
    expect(device.notifier.scheduled[0].body).toMatch(/^Honda CG 160 · Vence el /);
  });

  it('translates the notification channel', () => {
    expect(device.notifier.channelName).toBe('Recordatorios de servicio');
  });

  it('translates the quick actions', () => {
    expect(device.links.setQuickActions).toHaveBeenLastCalledWith({
      'add-earning': 'Agregar ingreso',
      'add-expense': 'Agregar gasto',
    });
  });
});
