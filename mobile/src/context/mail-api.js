import { api, change, read } from './api';

export const { useConfirmEmailMutation, useMailTroubleQuery, useMakeOfferLinkMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    confirmEmail: change(build, 'POST /me/email/confirm', ['Me']),
    mailTrouble: read(build, () => '/coordinator/mail', 'Desk'),
    makeOfferLink: change(build, 'POST /coordinator/jobs/:id/offer-link'),
  }),
});
