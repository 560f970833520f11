import type { Messages } from '../en';

export const rideCheck: Messages['rideCheck'] = {
  title: 'Evaluar viaje',
  pay: 'Pago',
  duration: 'Tiempo',
  hint: 'Incluye el camino hasta la recogida.',
  net: 'Te queda',
  hourlyRate: 'Este, por hora',
  average: 'Tu promedio',
  aboveAverage: 'Sobre tu promedio',
  belowAverage: 'Bajo tu promedio',
  loss: 'Cuesta más de lo que paga',
  needsRide: 'Escribe el pago, la distancia y el tiempo de la oferta.',
  needsHours: 'Anota tus horas en Inicio para comparar con tu promedio.',
  cost: {
    title: { km: 'Tu costo por km', mi: 'Tu costo por milla' },
    missing:
      'Escribe un estimado para empezar. Con la distancia de 5 días anotada, Netlane lo calcula con tus gastos.',
    enter: 'Indicar mi costo',
    fromHistory: 'De tus últimos 90 días',
    custom: 'Fijado por ti',
    hint: 'Cuenta combustible, mantenimiento y costos fijos: el gasto del mes entre la distancia recorrida.',
    clear: 'Usar mis registros',
  },
};
