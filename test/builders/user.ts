import type { User } from '@/store/api';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-1',
    displayName: 'Maryam Al Harthi',
    phone: '+96892123456',
    locale: 'en',
    isOwner: false,
    createdAt: '2027-01-01T08:00:00Z',
    ...overrides,
  };
}
