import type { Messages } from '../en';

export const guides: Messages['guides'] = {
  title: 'Guías',
  readingTime: (minutes) => `${minutes} min de lectura`,
  footnote:
    'Los montos de los ejemplos son inventados. Las reglas y los precios cambian, así que consulta los vigentes donde trabajas.',
};
