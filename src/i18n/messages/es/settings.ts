import type { Messages } from '../en';

export const settings: Messages['settings'] = {
  title: 'Ajustes',
  theme: 'Tema',
  themes: { system: 'Sistema', light: 'Claro', dark: 'Oscuro' },
  regionSection: 'Región',
  locale: 'Idioma y región',
  localeHint: 'Define el idioma y el formato de números y fechas.',
  englishText: 'Textos en inglés',
  currency: 'Moneda',
  currencyHint: 'Solo cambia el símbolo. Tus montos no se convierten.',
  distance: 'Distancia',
  distanceUnits: { km: 'Kilómetros', mi: 'Millas' },
  entriesSection: 'Registros y recordatorios',
  dayEnd: 'Mi día termina a las',
  dayEndHint: 'Para trabajar de madrugada',
  midnight: 'Medianoche',
  notifications: 'Notificaciones',
  permissions: { granted: 'Activas', denied: 'Apagadas', undetermined: 'Sin definir' },
};
