import { CATEGORY_LOOKS } from '@/entities/reminder/ui';

export const LOOKS = { ...CATEGORY_LOOKS, debt: { icon: 'cash', tone: 'slate' } } as const;
