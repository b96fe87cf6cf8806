import type {ApprovalStatus} from '@domain/providers/provider';

export const STANDING_NAMES: Record<ApprovalStatus, string> = {
  pending: 'Awaiting approval',
  approved: 'Approved',
  rejected: 'Not approved',
  suspended: 'Suspended',
};
