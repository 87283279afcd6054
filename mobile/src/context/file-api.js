import { dropDownload } from '@/device/files';
import { problemOf } from '@/helpers/problems';
import { download } from '@/net/downloads';
import { api } from './api';

// Files need the bearer header, so they are fetched here and handed to views by a local address.

export const { useDownloadQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    download: build.query({
      queryFn: (wanted) =>
        download(wanted).then(
          (data) => ({ data }),
          (error) => ({ error: problemOf(error) }),
        ),
      async onCacheEntryAdded(_wanted, { cacheDataLoaded, cacheEntryRemoved }) {
        const { data } = await cacheDataLoaded.catch(() => ({}));
        await cacheEntryRemoved;
        if (data) dropDownload(data.uri);
      },
    }),
  }),
});
