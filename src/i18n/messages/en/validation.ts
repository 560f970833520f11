export const validation = {
  amountRequired: 'Enter an amount.',
  amountNotPositive: 'Enter an amount greater than 0.',
  amountMalformed: (decimalSeparator: string): string =>
    `Use only numbers, like 12${decimalSeparator}50.`,
  numberRequired: 'Enter a number.',
  numberMalformed: 'Use only numbers.',
  negative: 'Leave out the minus sign.',
  wholeNumber: 'Use a whole number, with no decimals.',
  oneDecimal: 'Use at most one decimal.',
  twoDecimals: 'Use at most two decimals.',
  minimum: (minimum: string): string => `Enter at least ${minimum}.`,
  maximum: (maximum: string): string => `Enter at most ${maximum}.`,
  nameRequired: 'Enter a name.',
  tooLong: (maxLength: number): string => `Use at most ${maxLength} characters.`,
  unsupportedCharacter: "This text has a hidden character that can't be saved. Type it again.",
  futureDate: "The date can't be in the future.",
};
