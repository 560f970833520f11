import { formatCount } from '../../plural';
import type { Messages } from '../en';

export const vehicles: Messages['vehicles'] = {
  title: 'Vehículos',
  label: 'Vehículo',
  none: 'Sin vehículo',
  types: { motorcycle: 'Moto', car: 'Auto', bicycle: 'Bicicleta', other: 'Otro' },
  empty: {
    title: 'Aún no hay vehículo',
    message:
      'Agrega el tuyo para llevar su historial y recibir un aviso antes del próximo servicio.',
  },
  add: 'Agregar vehículo',
  newTitle: 'Nuevo vehículo',
  editTitle: 'Editar vehículo',
  namePlaceholder: 'Modelo o apodo',
  type: 'Tipo',
  odometer: 'Odómetro',
  odometerHint: 'El número del tablero. Los recordatorios por distancia dependen de él.',
  switchUnit: { km: 'Usar kilómetros', mi: 'Usar millas' },
  update: 'Actualizar',
  updateOdometer: 'Actualizar odómetro',
  implausibleReading: {
    title: '¿Es correcto este número?',
    message: (current, reading) => `El odómetro saltaría de ${current} a ${reading}.`,
    confirmLabel: 'Guardar así',
    cancelLabel: 'Corregir',
  },
  saved: 'Vehículo guardado',
  deleteMessage: (serviceCount, reminderCount) =>
    `Esto también elimina ${formatCount(serviceCount, 'servicio', 'servicios')} y ${formatCount(reminderCount, 'recordatorio', 'recordatorios')}. Tus gastos se conservan.`,
  deleted: 'Vehículo eliminado',
  goBack: 'Volver',
};
