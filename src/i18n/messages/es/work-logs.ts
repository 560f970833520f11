import type { Messages } from '../en';

export const workLogs: Messages['workLogs'] = {
  title: 'Horas y distancia',
  add: 'Anotar horas',
  hint: 'Todo el día, en todas las apps, con la espera.',
  hours: 'Horas',
  hourUnit: 'h',
  minutes: 'Minutos',
  minuteUnit: 'min',
  distance: 'Distancia',
  odometer: 'Odómetro ahora (opcional)',
  odometerHint: (vehicle, odometer) =>
    `${vehicle} marcaba ${odometer}. Un número mayor lo actualiza.`,
  required: 'Indica las horas o la distancia.',
  ambiguousHours: 'Pon los minutos en el campo Minutos.',
  tooLong: 'Un día tiene 24 horas como máximo.',
  vehicleRequired: 'Elige el vehículo de este odómetro.',
  saved: 'Horas y distancia guardadas',
  deleteTitle: '¿Eliminar las horas y la distancia de este día?',
  deleteMessage: 'Sus ingresos y gastos se conservan.',
  deleted: 'Horas y distancia eliminadas',
};
