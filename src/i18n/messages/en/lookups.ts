export const lookups = {
  platform: { label: 'Platform', add: 'Add platform', required: 'Choose or add a platform.' },
  category: { label: 'Category', add: 'Add category', required: 'Choose or add a category.' },
  seedNames: {
    fuel: 'Fuel',
    food: 'Food',
    mobileData: 'Mobile data',
    maintenance: 'Maintenance',
    fees: 'Fees',
    other: 'Other',
  },
};
