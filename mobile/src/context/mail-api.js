import { api, change, read } from './api';

const mailApi = api.injectEndpoints({
  endpoints: (build) => ({
    confirmEmail: build.mutation({
      query: () => ({ method: 'POST', url: '/me/email/confirm', data: {} }),
      transformResponse: (_reply, _meta, email) => email,
      invalidatesTags: (email) => (email ? ['Me'] : []),
    }),
    changeTeachersAddress: change(build, 'PUT /coordinator/teachers/:id/email', ['People'], { repeatable: true }),
    mailTrouble: read(build, () => '/coordinator/mail', 'Desk'),
    retryMail: change(build, 'POST /coordinator/mail/retry', ['Desk']),
    makeOfferLink: change(build, 'POST /coordinator/jobs/:id/offer-link'),
  }),
});

export const { useChangeTeachersAddressMutation, useMailTroubleQuery, useRetryMailMutation, useMakeOfferLinkMutation } =
  mailApi;

/** Its callers share one result, so that every screen knows which address a link was last `sentTo`. */
export function useConfirmEmail() {
  const [send, { data }] = mailApi.useConfirmEmailMutation({ fixedCacheKey: 'confirm-email' });
  return { send, sentTo: data };
}
