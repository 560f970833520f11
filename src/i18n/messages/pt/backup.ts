import { formatCount } from '../../plural';
import type { Messages } from '../en';

export const backup: Messages['backup'] = {
  title: 'Backup',
  export: 'Exportar',
  exportHint: 'Guarde uma cópia fora deste celular',
  exporting: 'Preparando o arquivo…',
  lastExport: (daysAgo) =>
    daysAgo <= 0
      ? 'Última exportação iniciada hoje'
      : `Última exportação iniciada há ${formatCount(daysAgo, 'dia', 'dias')}`,
  import: 'Importar',
  importHint: 'Substitui tudo neste celular',
  checking: 'Conferindo o arquivo…',
  importing: 'Importando…',
  invalidFile: 'O arquivo de backup é inválido ou de uma versão mais nova',
  replaceTitle: 'Substituir todos os dados?',
  replaceMessage: (date) =>
    `Todos os dados atuais serão substituídos pelo backup de ${date}. Dá para desfazer por 24 horas.`,
  replace: 'Substituir',
  counts: {
    phone: 'Celular',
    file: 'Backup',
    earnings: 'Ganhos',
    expenses: 'Gastos',
    vehicles: 'Veículos',
    serviceRecords: 'Revisões',
    reminders: 'Lembretes',
  },
  imported: 'Backup restaurado',
  importFailed: 'Não foi possível importar. Nada foi alterado. Confira o espaço livre do celular.',
  settingsFailed: 'Seus registros foram restaurados, mas confira a moeda e os outros ajustes.',
  undo: 'Desfazer importação',
  undoHint: 'Disponível por 24 horas',
  prompt: {
    message:
      'Seus registros estão só neste celular. Exporte um backup para o caso de perda ou roubo.',
    export: 'Exportar backup',
    dismiss: 'Agora não',
  },
};
