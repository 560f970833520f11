import type { Messages } from '../en';

export const home: Messages['home'] = {
  netSigns: { profit: 'Ganancia', zero: 'En cero', loss: 'Pérdida' },
  todayEarnings: 'Ingresos de hoy',
  readGuide: 'Leer la guía de primeros pasos',
};
