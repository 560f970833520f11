import type { Messages } from '../en';

export const lookups: Messages['lookups'] = {
  platform: {
    title: 'Plataformas',
    label: 'Plataforma',
    add: 'Nova plataforma',
    edit: 'Editar plataforma',
    required: 'Escolha ou adicione uma plataforma.',
    deleted: 'Plataforma excluída',
    empty: {
      title: 'Nenhuma plataforma ainda',
      message: 'Adicione os aplicativos em que você roda.',
    },
  },
  category: {
    title: 'Categorias de gastos',
    label: 'Categoria',
    add: 'Nova categoria',
    edit: 'Editar categoria',
    required: 'Escolha ou adicione uma categoria.',
    deleted: 'Categoria excluída',
    empty: {
      title: 'Nenhuma categoria',
      message: 'Adicione uma para ver para onde vai o dinheiro.',
    },
  },
  archive: 'Arquivar',
  archived: 'Arquivadas',
  restore: 'Restaurar',
  archiveHint: 'Arquivada, ela não aparece em novos lançamentos.',
  usedHint:
    'Ela está em uso e não pode ser excluída. Arquivada, some dos novos lançamentos e continua nos antigos.',
  duplicateName: 'Esse nome já está na sua lista.',
  deleteMessage: 'Ela não aparece em nenhum lançamento.',
  seedNames: {
    fuel: 'Combustível',
    food: 'Alimentação',
    mobileData: 'Internet',
    maintenance: 'Manutenção',
    fees: 'Taxas',
    other: 'Outros',
  },
};
