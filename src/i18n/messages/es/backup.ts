import { formatCount } from '../../plural';
import type { Messages } from '../en';

export const backup: Messages['backup'] = {
  title: 'Respaldo',
  export: 'Exportar',
  exportHint: 'Guarda una copia fuera del teléfono',
  exporting: 'Preparando el archivo…',
  lastExport: (daysAgo) =>
    daysAgo <= 0
      ? 'Última exportación iniciada hoy'
      : `Última exportación iniciada hace ${formatCount(daysAgo, 'día', 'días')}`,
  import: 'Importar',
  importHint: 'Reemplaza todo en este teléfono',
  checking: 'Revisando el archivo…',
  importing: 'Importando…',
  invalidFile: 'El archivo de respaldo no es válido o es de una versión más nueva',
  replaceTitle: '¿Reemplazar todos tus datos?',
  replaceMessage: (date) =>
    `Todos los datos actuales se reemplazarán por el respaldo del ${date}. Puedes deshacerlo durante 24 horas.`,
  replace: 'Reemplazar',
  counts: {
    phone: 'Ahora',
    file: 'Archivo',
    earnings: 'Ingresos',
    expenses: 'Gastos',
    vehicles: 'Vehículos',
    serviceRecords: 'Servicios',
    reminders: 'Avisos',
  },
  imported: 'Respaldo restaurado',
  importFailed: 'No se pudo importar. No se cambió nada. Revisa el espacio libre del teléfono.',
  settingsFailed: 'Tus registros se restauraron, pero revisa la moneda y los demás ajustes.',
  undo: 'Deshacer importación',
  undoHint: 'Disponible durante 24 horas',
  prompt: {
    message: 'Tus registros solo están en este teléfono. Exporta un respaldo por si lo pierdes.',
    export: 'Exportar respaldo',
    dismiss: 'Ahora no',
  },
};
