import type { Ticket } from '@/store/api';

import { buildUser } from './user';

export function buildTicket(overrides: Partial<Ticket> = {}): Ticket {
  return {
    id: 'ticket-1',
    userId: buildUser().id,
    category: 'inquiry',
    status: 'open',
    text: 'When does my refund arrive?',
    createdAt: '2027-04-01T06:00:00Z',
    updatedAt: '2027-04-01T06:00:00Z',
    ...overrides,
  };
}
