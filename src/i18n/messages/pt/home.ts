import type { Messages } from '../en';

export const home: Messages['home'] = {
  netSigns: { profit: 'Lucro', zero: 'No zero a zero', loss: 'Prejuízo' },
  todayEarnings: 'Ganhos de hoje',
  readGuide: 'Ler o guia de primeiros passos',
};
