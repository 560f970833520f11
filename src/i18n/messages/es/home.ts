import type { Messages } from '../en';

export const home: Messages['home'] = {
  netSigns: { profit: 'Ganancia', zero: 'En cero', loss: 'Pérdida' },
  todayEarnings: 'Ingresos de hoy',
  checkRide: 'Evaluar viaje',
  readGuide: 'Leer los primeros pasos',
  target: {
    title: 'Meta diaria',
    hint: 'Cuánto quieres ganar al día, antes de gastos.',
    set: 'Fijar meta',
    clear: 'Quitar meta',
    amount: (amount) => `Meta ${amount}`,
    remaining: (amount) => `Faltan ${amount}`,
    reached: 'Meta cumplida',
  },
};
