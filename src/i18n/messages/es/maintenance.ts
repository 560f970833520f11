import type { Messages } from '../en';

export const maintenance: Messages['maintenance'] = {
  title: 'Historial',
  empty: {
    title: 'Aún no hay servicios',
    subtitle: 'Anota cada visita al taller para ver cuánto cuesta',
  },
  lifetimeCost: 'Costo total',
  serviceCount: 'Servicios',
  showOlder: 'Ver servicios anteriores',
  add: 'Nuevo servicio',
  newTitle: 'Nuevo servicio',
  editTitle: 'Editar servicio',
  type: 'Tipo de servicio',
  typeRequired: 'Escribe el servicio o toca uno de abajo.',
  commonTypes: {
    motorcycle: ['Aceite', 'Cadena', 'Llantas', 'Frenos'],
    car: ['Aceite', 'Llantas', 'Frenos', 'Batería'],
    bicycle: ['Cadena', 'Llantas', 'Frenos', 'Revisión'],
    other: ['Revisión', 'Llantas', 'Frenos', 'Batería'],
  },
  cost: 'Costo',
  workshop: 'Taller (opcional)',
  addToExpenses: {
    label: 'Agregar también a gastos',
    subtitle: 'El costo cuenta en el saldo del mes',
  },
  linkedExpense: {
    title: 'Ya está en tus gastos',
    subtitle: 'Cambiar el costo o la fecha también cambia el gasto',
  },
  saved: 'Servicio guardado',
  deleteMessage: 'Sale del historial. Tus gastos y el odómetro no cambian.',
  deleted: 'Servicio eliminado',
};
