import { formatCount } from '../../plural';
import type { Messages } from '../en';

export const statistics: Messages['statistics'] = {
  title: 'Relatórios',
  period: 'Período',
  units: { week: 'Semana', month: 'Mês', year: 'Ano' },
  versus: { week: 'vs. anterior', month: 'vs. anterior', year: 'vs. anterior' },
  previousPeriod: 'Período anterior',
  nextPeriod: 'Próximo período',
  empty: {
    title: 'Nenhum lançamento neste período',
    message: 'Lance seus ganhos para ver qual plataforma e qual dia rendem mais.',
  },
  perHour: 'Por hora',
  perDistance: { km: 'Por km', mi: 'Por milha' },
  margin: 'Sobrou',
  rateBasis: (label, loggedDayCount, workedDayCount) =>
    `${label}: com base em ${loggedDayCount} de ${formatCount(workedDayCount, 'dia', 'dias')}`,
  needsHours: 'Anote as horas de um dia com ganhos para ver o valor por hora.',
  needsDistance: 'Anote a distância para ver quanto ela rende.',
  monthlyEarnings: 'Ganhos por mês',
  byPlatform: 'Ganhos por plataforma',
  byCategory: 'Gastos por categoria',
  bestWeekday: (weekday) => `Melhor dia: ${weekday}`,
  averageEarnings: (amount) => `${amount} de ganhos, em média`,
  shareCsv: 'Compartilhar planilha',
  csv: {
    date: 'Data',
    kind: 'Tipo',
    lookup: 'Plataforma ou categoria',
    amount: 'Valor',
    currency: 'Moeda',
    vehicle: 'Veículo',
    note: 'Observação',
    earning: 'Ganho',
    expense: 'Gasto',
  },
};
