import { api, read } from './api';

export const { useAgencyQuery } = api.injectEndpoints({
  endpoints: (build) => ({ agency: read(build, () => ({ url: '/agency', anonymous: true })) }),
});
