export const LANES = ['planning', 'ready', 'packed', 'handedOff'] as const;

export const CATEGORIES = [
  'fragile',
  'wholesale',
  'resale',
  'return',
  'gift',
  'restock',
  'other',
] as const;

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;

export const COLLECTION_NAMES = ['boxes', 'plans', 'items', 'checklist', 'settings'] as const;

export const SCHEMA_VERSION = 1;
