import type { Messages } from '../en';

export const maintenance: Messages['maintenance'] = {
  title: 'Histórico',
  empty: {
    title: 'Nenhuma revisão ainda',
    subtitle: 'Registre cada ida à oficina para ver quanto custa',
  },
  lifetimeCost: 'Custo total',
  serviceCount: 'Revisões',
  showOlder: 'Ver revisões anteriores',
  add: 'Nova revisão',
  newTitle: 'Nova revisão',
  editTitle: 'Editar revisão',
  type: 'Serviço',
  typeRequired: 'Digite o serviço ou toque em um abaixo.',
  commonTypes: {
    motorcycle: ['Troca de óleo', 'Relação', 'Pneus', 'Freios'],
    car: ['Troca de óleo', 'Pneus', 'Freios', 'Bateria'],
    bicycle: ['Corrente', 'Pneus', 'Freios', 'Revisão geral'],
    other: ['Revisão geral', 'Pneus', 'Freios', 'Bateria'],
  },
  cost: 'Custo',
  workshop: 'Oficina (opcional)',
  addToExpenses: { label: 'Lançar também nos gastos', subtitle: 'O custo entra no saldo do mês' },
  linkedExpense: {
    title: 'Já está nos seus gastos',
    subtitle: 'Mudar o custo ou a data também muda o gasto',
  },
  saved: 'Revisão salva',
  deleteMessage: 'A revisão sai do histórico. Seus gastos e o hodômetro não mudam.',
  deleted: 'Revisão excluída',
};
