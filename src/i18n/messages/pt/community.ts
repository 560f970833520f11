import type { Messages } from '../en';

export const community: Messages['community'] = {
  title: 'Comunidade',
  supportGroups: {
    title: 'Grupos de apoio',
    empty: {
      title: 'Nenhum grupo listado ainda',
      message: 'Pergunte no seu ponto quais grupos o pessoal usa.',
    },
  },
  officialChannels: {
    title: 'Canais oficiais',
    empty: {
      title: 'Ainda não há canais oficiais',
      message:
        'Quando o Netlane tiver um, ele aparece aqui. Não confie em perfis fora desta lista.',
    },
  },
  languages: { en: 'Inglês', pt: 'Português', es: 'Espanhol' },
  independent: 'Independente',
  footnote:
    'Os links abrem fora do app e precisam de internet. Grupos independentes não são mantidos pelo Netlane.',
};
