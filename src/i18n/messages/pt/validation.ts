import type { Messages } from '../en';

export const validation: Messages['validation'] = {
  amountRequired: 'Digite um valor.',
  amountNotPositive: 'Digite um valor maior que 0.',
  amountMalformed: (decimalSeparator) => `Use só números, como 12${decimalSeparator}50.`,
  numberRequired: 'Digite um número.',
  numberMalformed: 'Use só números.',
  negative: 'Digite sem o sinal de menos.',
  wholeNumber: 'Use um número inteiro, sem decimais.',
  oneDecimal: 'Use no máximo uma casa decimal.',
  twoDecimals: 'Use no máximo duas casas decimais.',
  minimum: (minimum) => `O mínimo é ${minimum}.`,
  maximum: (maximum) => `O máximo é ${maximum}.`,
  nameRequired: 'Digite um nome.',
  tooLong: (maxLength) => `Use no máximo ${maxLength} caracteres.`,
  unsupportedCharacter:
    'Este texto tem um caractere oculto que não pode ser salvo. Digite de novo.',
  futureDate: 'A data não pode estar no futuro.',
};
