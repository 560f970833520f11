import type { Messages } from '../en';

export const more: Messages['more'] = {
  moneySection: 'Seu dinheiro',
  statistics: 'Semana, mês e ano',
  rideCheck: 'Veja quanto sobra de uma oferta',
  recurringExpenses: 'Aluguel, seguro, DAS do MEI',
  learnSection: 'Aprenda e converse',
  guides: 'Seis leituras curtas, sem internet',
  community: 'Fale com quem também roda',
  settings: 'Tema, moeda, backup',
  privacy: 'Sem conta. Sem rastreamento.',
};
