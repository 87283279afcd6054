import { forgetRejection } from './rejections.js';

export const applicationTasks = { forget_rejection: forgetRejection };
