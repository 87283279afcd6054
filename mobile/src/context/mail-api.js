import { api, change, read, replacing } from './api';

export const { useConfirmEmailMutation, useSwitchMailMutation, useMailTroubleQuery, useMakeOfferLinkMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      confirmEmail: change(build, 'POST /me/email/confirm', ['Me']),
      switchMail: change(
        build,
        'PATCH /me',
        [],
        replacing(() => ['me', undefined]),
      ),
      mailTrouble: read(build, () => '/coordinator/mail', 'Desk'),
      makeOfferLink: change(build, 'POST /coordinator/jobs/:id/offer-link'),
    }),
  });
