import type { Messages } from '../en';

export const workLogs: Messages['workLogs'] = {
  title: 'Horas e distância',
  add: 'Anotar horas',
  hint: 'O dia todo, em todos os apps, com a espera.',
  hours: 'Horas',
  hourUnit: 'h',
  minutes: 'Minutos',
  minuteUnit: 'min',
  distance: 'Distância',
  odometer: 'Hodômetro agora (opcional)',
  odometerHint: (vehicle, odometer) =>
    `${vehicle} estava em ${odometer}. Um número maior atualiza o hodômetro.`,
  required: 'Informe as horas ou a distância.',
  ambiguousHours: 'Coloque os minutos no campo Minutos.',
  tooLong: 'Um dia tem no máximo 24 horas.',
  vehicleRequired: 'Escolha o veículo deste hodômetro.',
  saved: 'Horas e distância salvas',
  deleteTitle: 'Excluir as horas e a distância deste dia?',
  deleteMessage: 'Os ganhos e gastos do dia continuam.',
  deleted: 'Horas e distância excluídas',
};
