import type { Messages } from '../en';

export const more: Messages['more'] = {
  moneySection: 'Tu dinero',
  statistics: 'Semana, mes y año',
  rideCheck: 'Mira cuánto deja una oferta',
  recurringExpenses: 'Alquiler, seguro, plan de datos',
  learnSection: 'Aprende y conecta',
  guides: 'Seis lecturas cortas, sin internet',
  community: 'Habla con otros conductores',
  settings: 'Tema, moneda, respaldo',
  privacy: 'Sin cuenta. Sin rastreo.',
};
