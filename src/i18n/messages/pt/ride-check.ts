import type { Messages } from '../en';

export const rideCheck: Messages['rideCheck'] = {
  title: 'Avaliar corrida',
  pay: 'Valor',
  duration: 'Tempo',
  hint: 'Inclua o caminho até a coleta.',
  net: 'Sobra',
  hourlyRate: 'Esta, por hora',
  average: 'Sua média',
  aboveAverage: 'Acima da sua média',
  belowAverage: 'Abaixo da sua média',
  loss: 'Custa mais do que paga',
  needsRide: 'Digite o valor, a distância e o tempo da oferta.',
  needsHours: 'Anote suas horas no Início para comparar com a sua média.',
  cost: {
    title: { km: 'Seu custo por km', mi: 'Seu custo por milha' },
    missing:
      'Digite uma estimativa para começar. Com a distância de 5 dias anotada, o Netlane calcula pelos seus gastos.',
    enter: 'Informar meu custo',
    fromHistory: 'Dos seus últimos 90 dias',
    custom: 'Definido por você',
    hint: 'Conte combustível, manutenção e custos fixos: o gasto do mês dividido pela distância rodada.',
    clear: 'Usar meus registros',
  },
};
