import { formatCount } from '../../plural';
import type { Messages } from '../en';

export const vehicles: Messages['vehicles'] = {
  title: 'Veículos',
  label: 'Veículo',
  none: 'Sem veículo',
  types: { motorcycle: 'Moto', car: 'Carro', bicycle: 'Bicicleta', other: 'Outro' },
  empty: {
    title: 'Nenhum veículo ainda',
    message: 'Adicione o seu para guardar o histórico e ser avisado antes da próxima revisão.',
  },
  add: 'Adicionar veículo',
  newTitle: 'Novo veículo',
  editTitle: 'Editar veículo',
  namePlaceholder: 'Modelo ou apelido',
  type: 'Tipo',
  odometer: 'Hodômetro',
  odometerHint: 'O número do painel. Os lembretes por distância dependem dele.',
  switchUnit: { km: 'Usar quilômetros', mi: 'Usar milhas' },
  update: 'Atualizar',
  updateOdometer: 'Atualizar hodômetro',
  implausibleReading: {
    title: 'Esse número está certo?',
    message: (current, reading) => `O hodômetro pularia de ${current} para ${reading}.`,
    confirmLabel: 'Salvar assim',
    cancelLabel: 'Corrigir',
  },
  saved: 'Veículo salvo',
  deleteMessage: (serviceCount, reminderCount) =>
    `Isso também exclui ${formatCount(serviceCount, 'revisão', 'revisões')} e ${formatCount(reminderCount, 'lembrete', 'lembretes')}. Seus gastos continuam.`,
  deleted: 'Veículo excluído',
  goBack: 'Voltar',
};
