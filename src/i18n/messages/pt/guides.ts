import type { Messages } from '../en';

export const guides: Messages['guides'] = {
  title: 'Guias',
  readingTime: (minutes) => `${minutes} min de leitura`,
  footnote:
    'Os valores dos exemplos são inventados. Regras e preços mudam, então confira os atuais onde você roda.',
};
