import { normalizeText } from '@/utils/text';

const DEFAULT_PLATFORMS = ['Uber', 'Uber Eats', 'Bolt', 'inDrive', 'Glovo', 'Wolt'];

const PLATFORMS_BY_REGION: Record<string, string[]> = {
  AR: ['Uber', 'DiDi', 'Cabify', 'PedidosYa', 'Rappi'],
  AU: ['Uber', 'Uber Eats', 'DoorDash', 'DiDi', 'Amazon Flex'],
  BR: ['iFood', 'Uber', '99', 'Rappi', 'Lalamove', 'inDrive', 'Loggi'],
  CA: ['Uber', 'Uber Eats', 'DoorDash', 'Skip', 'Lyft', 'Instacart'],
  CL: ['Uber', 'DiDi', 'Cabify', 'PedidosYa', 'Rappi', 'Uber Eats'],
  CO: ['Rappi', 'Uber', 'DiDi', 'inDrive', 'Cabify'],
  ES: ['Glovo', 'Uber', 'Uber Eats', 'Cabify', 'Bolt', 'Just Eat'],
  GB: ['Uber', 'Uber Eats', 'Deliveroo', 'Just Eat', 'Bolt', 'Amazon Flex'],
  IN: ['Uber', 'Ola', 'Rapido', 'Swiggy', 'Zomato'],
  MX: ['Uber', 'DiDi', 'Uber Eats', 'Rappi', 'DiDi Food', 'inDrive'],
  PE: ['Uber', 'inDrive', 'Cabify', 'PedidosYa', 'Rappi'],
  PT: ['Uber', 'Bolt', 'Uber Eats', 'Glovo'],
  US: ['Uber', 'DoorDash', 'Lyft', 'Uber Eats', 'Instacart', 'Grubhub', 'Amazon Flex'],
};

/** Returns the common platforms of `regionCode` that are not among `existingNames`. */
export function listPlatformSuggestions(
  regionCode: string | null,
  existingNames: readonly string[],
): string[] {
  const normalizedNames = new Set(existingNames.map(normalizeText));
  const platforms = PLATFORMS_BY_REGION[regionCode ?? ''] ?? DEFAULT_PLATFORMS;
  return platforms.filter((name) => !normalizedNames.has(normalizeText(name)));
}
