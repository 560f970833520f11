import type { Messages } from '../en';

export const about: Messages['about'] = {
  title: 'Acerca de',
  subtitle: 'Versión y privacidad',
  tagline: 'Descubre cuánto deja la calle de verdad.',
  version: (version) => `Versión ${version}`,
  privacy: 'Tu privacidad',
  localData: {
    title: 'Tus registros se quedan en este teléfono',
    subtitle: 'No hay cuenta ni servidor. Netlane funciona sin internet y no envía nada.',
  },
  noTracking: {
    title: 'Nadie te observa',
    subtitle:
      'Sin anuncios, estadísticas de uso ni informes de errores. Los enlaces de Comunidad se abren fuera de la app.',
  },
  iphoneBackup: {
    title: 'El respaldo de tu iPhone',
    subtitle:
      'Si respaldas este iPhone en iCloud o en una computadora, ese respaldo incluye tus registros de Netlane.',
  },
  androidBackup: {
    title: 'Sin respaldo automático',
    subtitle:
      'El respaldo de Google no incluye Netlane. Si pierdes el teléfono, solo un archivo exportado lo recupera todo.',
  },
  exportedFiles: {
    title: 'Tú eliges adónde exportar',
    subtitle:
      'Quien tenga un archivo exportado puede leerlo, así que guárdalo en un lugar privado.',
  },
};
