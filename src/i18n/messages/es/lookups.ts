import type { Messages } from '../en';

export const lookups: Messages['lookups'] = {
  platform: {
    title: 'Plataformas',
    label: 'Plataforma',
    add: 'Nueva plataforma',
    edit: 'Editar plataforma',
    required: 'Elige o agrega una plataforma.',
    deleted: 'Plataforma eliminada',
    empty: {
      title: 'Aún no hay plataformas',
      message: 'Agrega las aplicaciones con las que trabajas.',
    },
  },
  category: {
    title: 'Categorías de gastos',
    label: 'Categoría',
    add: 'Nueva categoría',
    edit: 'Editar categoría',
    required: 'Elige o agrega una categoría.',
    deleted: 'Categoría eliminada',
    empty: { title: 'No hay categorías', message: 'Agrega una para ver en qué se va tu dinero.' },
  },
  archive: 'Archivar',
  archived: 'Archivadas',
  restore: 'Restaurar',
  archiveHint: 'Archivada, no aparece en los registros nuevos.',
  usedHint:
    'Está en uso y no se puede eliminar. Archivada, no aparece en los registros nuevos y sigue en los anteriores.',
  duplicateName: 'Ese nombre ya está en tu lista.',
  deleteMessage: 'Ningún registro la usa.',
  seedNames: {
    fuel: 'Combustible',
    food: 'Comida',
    mobileData: 'Datos móviles',
    maintenance: 'Mantenimiento',
    fees: 'Comisiones',
    other: 'Otros',
  },
};
