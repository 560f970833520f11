import type { Messages } from '../en';

export const recurringExpenses: Messages['recurringExpenses'] = {
  title: 'Costos fijos',
  empty: {
    title: 'Aún no hay costos fijos',
    message: 'Agrega una vez el alquiler, el seguro o tu plan, y se anota solo.',
  },
  monthlyAverage: 'Promedio al mes',
  footnote: 'Cada uno se suma a tus gastos en su fecha.',
  nextOn: (date) => `próximo el ${date}`,
  add: 'Agregar costo fijo',
  newTitle: 'Nuevo costo fijo',
  editTitle: 'Editar costo fijo',
  commonNames: ['Alquiler', 'Seguro', 'Plan de datos'],
  frequency: 'Repetición',
  frequencies: { weekly: 'Semanal', monthly: 'Mensual' },
  firstPayment: {
    label: 'Primer pago',
    hint: 'Los pagos hasta hoy se suman a tus gastos de inmediato.',
  },
  nextPayment: {
    label: 'Próximo pago',
    hint: 'Los cambios valen desde este pago. Los gastos anteriores no cambian.',
  },
  dateTooEarly: (date) => `Elige el ${date} o después.`,
  pastPayments: {
    title: '¿Agregar los pagos pasados?',
    message: (count, total) => `Esto agrega ${count} gastos, por ${total} en total.`,
    confirmLabel: 'Agregarlos',
  },
  saved: 'Costo fijo guardado',
  deleteMessage: 'Deja de repetirse. Los gastos ya anotados se conservan.',
  deleted: 'Costo fijo terminado',
  syncFailed:
    'No se pudieron anotar tus costos fijos. Se anotarán la próxima vez que abras la app.',
};
