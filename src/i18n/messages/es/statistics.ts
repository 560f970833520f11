import { formatCount } from '../../plural';
import type { Messages } from '../en';

export const statistics: Messages['statistics'] = {
  title: 'Informes',
  period: 'Periodo',
  units: { week: 'Semana', month: 'Mes', year: 'Año' },
  versus: { week: 'vs. anterior', month: 'vs. anterior', year: 'vs. anterior' },
  previousPeriod: 'Periodo anterior',
  nextPeriod: 'Periodo siguiente',
  empty: {
    title: 'No hay registros en este periodo',
    message: 'Anota tus ingresos para ver qué plataforma y qué día rinden más.',
  },
  perHour: 'Por hora',
  perDistance: { km: 'Por km', mi: 'Por milla' },
  margin: 'Te quedó',
  rateBasis: (label, loggedDayCount, workedDayCount) =>
    `${label}: según ${loggedDayCount} de ${formatCount(workedDayCount, 'día', 'días')}`,
  needsHours: 'Anota las horas de un día con ingresos para ver el valor por hora.',
  needsDistance: 'Anota la distancia para ver cuánto rinde.',
  monthlyEarnings: 'Ingresos por mes',
  byPlatform: 'Ingresos por plataforma',
  byCategory: 'Gastos por categoría',
  bestWeekday: (weekday) => `Mejor día: ${weekday}`,
  averageEarnings: (amount) => `${amount} de ingresos en promedio`,
  shareCsv: 'Compartir hoja de cálculo',
  csv: {
    date: 'Fecha',
    kind: 'Tipo',
    lookup: 'Plataforma o categoría',
    amount: 'Monto',
    currency: 'Moneda',
    vehicle: 'Vehículo',
    note: 'Nota',
    earning: 'Ingreso',
    expense: 'Gasto',
  },
};
