import type { Messages } from '../en';

export const home: Messages['home'] = {
  netSigns: { profit: 'Lucro', zero: 'Zero a zero', loss: 'Prejuízo' },
  todayEarnings: 'Ganhos de hoje',
  checkRide: 'Vale a pena?',
  readGuide: 'Ler os primeiros passos',
  target: {
    title: 'Meta do dia',
    hint: 'Quanto você quer ganhar por dia, antes dos gastos.',
    set: 'Definir meta',
    clear: 'Remover meta',
    amount: (amount) => `Meta ${amount}`,
    remaining: (amount) => `Faltam ${amount}`,
    reached: 'Meta batida',
  },
};
