// The fixed lists. Each maps a stored value to the words people see.

export const SUBJECTS = [
  'Primary class teacher',
  'General cover',
  'Maths',
  'English',
  'Science',
  'Art',
  'Biology',
  'Business',
  'Chemistry',
  'Computing',
  'Design and technology',
  'Drama',
  'French',
  'Geography',
  'German',
  'History',
  'Music',
  'PE',
  'Physics',
  'Religious education',
  'SEND support',
  'Spanish',
  'Welsh',
];

/** Indexed by year group: 0 is Reception. */
export const YEAR_GROUPS = Array.from({ length: 14 }, (_, year) => (year ? `Year ${year}` : 'Reception'));

export const JOB_SLOTS = { full: 'Full day', am: 'AM', pm: 'PM' };

/** In the order that a tap on the calendar cycles through. */
export const AVAILABILITY_SLOTS = { ...JOB_SLOTS, none: 'Unavailable' };

export const USUAL_TIMES = {
  full: { start_time: '08:30', end_time: '15:30' },
  am: { start_time: '08:30', end_time: '12:00' },
  pm: { start_time: '12:30', end_time: '15:30' },
};

export const TRANSPORT_MODES = { car: 'Driving', transit: 'Transit', bike: 'Cycling', walk: 'Walking' };

export const SCHOOL_TYPES = {
  primary: 'Primary',
  secondary: 'Secondary',
  all_through: 'All-through',
  special: 'Special',
  nursery: 'Nursery',
};

export const QUALIFICATIONS = {
  qts: 'Qualified (QTS)',
  ect: 'Early career (ECT)',
  overseas: 'Overseas trained',
  unqualified: 'Unqualified',
};

export const DOCUMENT_KINDS = { id: 'ID', qualification: 'Qualification', reference: 'Reference', other: 'Other' };

export const APPLICATION_STATUSES = {
  draft: 'Draft',
  submitted: 'Submitted',
  in_review: 'In review',
  info_needed: 'More info needed',
  approved: 'Approved',
  rejected: 'Rejected',
};

/** Whether a job is still on offer to the teacher who sees it, with or without a clash. */
export const isOnOffer = (job) => job?.state === 'available' || job?.state === 'overlap';

/** Why a teacher cannot accept a job, by the code that the API answers with. */
export const REFUSALS = {
  taken: 'Job already taken',
  overlap: 'This clashes with a job you already have',
  changed: 'This job has changed. Check the new details',
  cancelled: 'This job was cancelled',
  expired: 'This job is over',
  not_matched: 'This job does not match your profile or availability',
  paused: 'You cannot take new jobs at the moment',
  not_cleared: 'You are not cleared to work then',
};
