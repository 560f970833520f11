import type { Messages } from '../en';

export const settings: Messages['settings'] = {
  title: 'Ajustes',
  theme: 'Tema',
  themes: { system: 'Sistema', light: 'Claro', dark: 'Escuro' },
  regionSection: 'Região',
  locale: 'Idioma e região',
  localeHint: 'Define o idioma e o formato de números e datas.',
  englishText: 'Textos em inglês',
  currency: 'Moeda',
  currencyHint: 'Só o símbolo muda. Seus valores não são convertidos.',
  distance: 'Distância',
  distanceUnits: { km: 'Quilômetros', mi: 'Milhas' },
  entriesSection: 'Lançamentos e lembretes',
  dayEnd: 'Meu dia termina às',
  dayEndHint: 'Para quem roda de madrugada',
  midnight: 'Meia-noite',
  notifications: 'Notificações',
  permissions: { granted: 'Ativadas', denied: 'Desativadas', undetermined: 'A definir' },
};
