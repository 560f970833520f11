import type { Messages } from '../en';

export const allocation: Messages['allocation'] = {
  buckets: {
    fuel: 'Combustível',
    maintenance: 'Manutenção',
    pension: 'INSS ou MEI',
    vacation: 'Férias',
    savings: 'Reserva',
    profit: 'Lucro',
  },
  earnedOn: (date) => `Ganhos de ${date}`,
  noEarnings: 'Nenhum ganho neste dia',
  monthTotal: (amount, month) => `${amount} em ${month}`,
  previousDay: 'Dia anterior',
  nextDay: 'Próximo dia',
  suggestionOnly: 'É só uma sugestão. Nada é lançado nem transferido.',
  editPercentages: 'Editar porcentagens',
  total: 'Total',
  addToSave: (percent) => `Some ${percent} para salvar`,
  removeToSave: (percent) => `Tire ${percent} para salvar`,
  resetDefaults: 'Voltar ao padrão',
  saved: 'Porcentagens salvas',
};
