import type { Messages } from '../en';

export const allocation: Messages['allocation'] = {
  buckets: {
    fuel: 'Combustible',
    maintenance: 'Mantenimiento',
    pension: 'Retiro',
    vacation: 'Vacaciones',
    savings: 'Ahorro',
    profit: 'Ganancia',
  },
  earnedOn: (date) => `Ingresos del ${date}`,
  noEarnings: 'No hay ingresos este día',
  monthTotal: (amount, month) => `${amount} en ${month}`,
  previousDay: 'Día anterior',
  nextDay: 'Día siguiente',
  suggestionOnly: 'Es solo una sugerencia. No se registra ni se mueve nada.',
  editPercentages: 'Editar porcentajes',
  total: 'Total',
  addToSave: (percent) => `Suma ${percent} para guardar`,
  removeToSave: (percent) => `Quita ${percent} para guardar`,
  resetDefaults: 'Volver al reparto inicial',
  saved: 'Porcentajes guardados',
};
