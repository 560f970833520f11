import type { Messages } from '../en';

export const community: Messages['community'] = {
  title: 'Comunidad',
  supportGroups: {
    title: 'Grupos de apoyo',
    empty: {
      title: 'Aún no hay grupos',
      message: 'Pregunta a otros conductores de tu zona qué grupos usan.',
    },
  },
  officialChannels: {
    title: 'Canales oficiales',
    empty: {
      title: 'Aún no hay canales oficiales',
      message:
        'Cuando Netlane tenga uno, aparecerá aquí. No confíes en cuentas fuera de esta lista.',
    },
  },
  languages: { en: 'Inglés', pt: 'Portugués', es: 'Español' },
  independent: 'Independiente',
  footnote:
    'Los enlaces se abren fuera de la app y necesitan internet. Netlane no administra los grupos independientes.',
};
