import { APPLICATION_STATUSES } from './catalogue.js';

/** Its applicant can change it. */
export const EDITABLE = ['draft', 'info_needed'];

/** Sent, and not yet decided. */
export const WAITING = ['submitted', 'in_review'];

/** An application's status in words. A withdrawn approval is stored as a rejection. */
export const statusOf = ({ status, withdrawn }) => (withdrawn ? 'Approval withdrawn' : APPLICATION_STATUSES[status]);
