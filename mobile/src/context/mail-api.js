import { api, change, read } from './api';

const mailApi = api.injectEndpoints({
  endpoints: (build) => ({
    confirmEmail: change(build, 'POST /me/email/confirm', ['Me']),
    changeTeachersAddress: change(build, 'PUT /coordinator/teachers/:id/email', ['People'], { repeatable: true }),
    mailTrouble: read(build, () => '/coordinator/mail', 'Desk'),
    retryMail: change(build, 'POST /coordinator/mail/retry', ['Desk']),
    makeOfferLink: change(build, 'POST /coordinator/jobs/:id/offer-link'),
  }),
});

export const { useChangeTeachersAddressMutation, useMailTroubleQuery, useRetryMailMutation, useMakeOfferLinkMutation } =
  mailApi;

/** Its callers share one result, so that every screen knows that the link is on its way. */
export const useConfirmEmail = () => mailApi.useConfirmEmailMutation({ fixedCacheKey: 'confirm-email' });
