import type { Messages } from '../en';

export const validation: Messages['validation'] = {
  amountRequired: 'Escribe un monto.',
  amountNotPositive: 'Escribe un monto mayor que 0.',
  amountMalformed: (decimalSeparator) => `Usa solo números, como 12${decimalSeparator}50.`,
  numberRequired: 'Escribe un número.',
  numberMalformed: 'Usa solo números.',
  negative: 'Escríbelo sin el signo menos.',
  wholeNumber: 'Usa un número entero, sin decimales.',
  oneDecimal: 'Usa un decimal como máximo.',
  twoDecimals: 'Usa dos decimales como máximo.',
  minimum: (minimum) => `El mínimo es ${minimum}.`,
  maximum: (maximum) => `El máximo es ${maximum}.`,
  nameRequired: 'Escribe un nombre.',
  tooLong: (maxLength) => `Usa ${maxLength} caracteres como máximo.`,
  unsupportedCharacter:
    'Este texto tiene un carácter oculto que no se puede guardar. Escríbelo de nuevo.',
  futureDate: 'La fecha no puede estar en el futuro.',
};
