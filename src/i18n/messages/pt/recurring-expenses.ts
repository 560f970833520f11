import type { Messages } from '../en';

export const recurringExpenses: Messages['recurringExpenses'] = {
  title: 'Custos fixos',
  empty: {
    title: 'Nenhum custo fixo ainda',
    message: 'Cadastre o aluguel, o seguro ou o DAS uma vez, e ele é lançado sozinho.',
  },
  monthlyAverage: 'Média por mês',
  footnote: 'Cada um entra nos seus gastos na data certa.',
  nextOn: (date) => `próximo em ${date}`,
  add: 'Adicionar custo fixo',
  newTitle: 'Novo custo fixo',
  editTitle: 'Editar custo fixo',
  commonNames: ['DAS do MEI', 'Aluguel', 'Seguro'],
  frequency: 'Repetição',
  frequencies: { weekly: 'Semanal', monthly: 'Mensal' },
  firstPayment: {
    label: 'Primeiro pagamento',
    hint: 'Os pagamentos até hoje entram nos seus gastos na hora.',
  },
  nextPayment: {
    label: 'Próximo pagamento',
    hint: 'As mudanças valem a partir dele. Os gastos anteriores não mudam.',
  },
  dateTooEarly: (date) => `Escolha ${date} ou depois.`,
  pastPayments: {
    title: 'Lançar pagamentos passados?',
    message: (count, total) => `Isso lança ${count} gastos, no total de ${total}.`,
    confirmLabel: 'Lançar',
  },
  saved: 'Custo fixo salvo',
  deleteMessage: 'Ele para de se repetir. Os gastos já lançados continuam.',
  deleted: 'Custo fixo encerrado',
  syncFailed:
    'Não foi possível lançar seus custos fixos. Eles entram na próxima vez que você abrir o app.',
};
