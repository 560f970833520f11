import type { Messages } from '../en';

export const about: Messages['about'] = {
  title: 'Sobre',
  subtitle: 'Versão e privacidade',
  tagline: 'Saiba quanto a rua paga de verdade.',
  version: (version) => `Versão ${version}`,
  privacy: 'Sua privacidade',
  localData: {
    title: 'Seus registros ficam neste celular',
    subtitle: 'Não existe conta nem servidor. O Netlane funciona sem internet e não envia nada.',
  },
  noTracking: {
    title: 'Ninguém está de olho',
    subtitle:
      'Sem anúncios, estatísticas de uso ou relatórios de erro. Os links da Comunidade abrem fora do app.',
  },
  iphoneBackup: {
    title: 'O backup do seu iPhone',
    subtitle:
      'Se você faz backup deste iPhone no iCloud ou no computador, ele inclui seus registros do Netlane.',
  },
  androidBackup: {
    title: 'Sem backup automático',
    subtitle:
      'O backup do Google não inclui o Netlane. Se perder o celular, só um arquivo exportado traz tudo de volta.',
  },
  exportedFiles: {
    title: 'Você escolhe para onde exportar',
    subtitle: 'Quem tiver um arquivo exportado consegue ler o conteúdo. Guarde em um lugar só seu.',
  },
};
