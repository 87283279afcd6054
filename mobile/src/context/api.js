import { createApi } from '@reduxjs/toolkit/query/react';
import { appendFile } from '@/device/files';
import { problemOf } from '@/helpers/problems';
import { http } from '@/net/http';
import { sendAndVerify } from './lost-replies';

const UPLOAD_TIMEOUT_MS = 5 * 60_000; // 10 MB on a weak signal outlasts the usual 15 seconds.

async function asMultipart({ file, fields = {}, onProgress, ...request }) {
  const data = new FormData();
  for (const [name, value] of Object.entries(fields)) data.append(name, value);
  await appendFile(data, file);
  return {
    ...request,
    data,
    timeout: UPLOAD_TIMEOUT_MS,
    headers: { 'Content-Type': 'multipart/form-data' },
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
  };
}

/** A request is a path, or axios's options; with `file`, it is an upload. */
async function baseQuery(request, { dispatch }) {
  try {
    return { data: (await http(request.file ? await asMultipart(request) : request)).data };
  } catch (error) {
    // The role has changed, as when an approval is withdrawn. Fetching the user again changes the screens.
    if (error.response?.status === 403) dispatch(api.util.invalidateTags(['Me']));
    return { error: problemOf(error) };
  }
}

export const TAGS = [
  'Me',
  'Application',
  'Profile',
  'Availability',
  'Matched',
  'Mine',
  'Job',
  'Inbox',
  'Schools',
  'Holidays',
  'Desk',
  'Reach',
  'People',
  'Timesheets',
];

/** The one cache of server data. Each feature adds its own endpoints. */
export const api = createApi({ baseQuery, tagTypes: TAGS, refetchOnMountOrArgChange: true, endpoints: () => ({}) });

/** An id may come from a link, so it is never let to add to the path. */
export const withId = (url, id) => url.replace(':id', encodeURIComponent(id));

export const read = (build, query, ...providesTags) => build.query({ query, providesTags });

/** A list that loads page by page. Its argument holds the filters, and `id` for a `url` that needs one. */
export const paged = (build, url, providesTags, options) =>
  build.infiniteQuery({
    infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (last) => last.next },
    query: ({ queryArg: { id, ...filters } = {}, pageParam }) => ({
      url: withId(url, id),
      params: { ...filters, cursor: pageParam || undefined },
    }),
    providesTags,
    ...options,
  });

export const itemsOf = (data) => data?.pages.flatMap((page) => page.items) ?? [];

/**
 * A write whose argument is its body, and fills in its route's `:names`. A reply refreshes the tags, even a refusal.
 *
 * When no reply comes, a write that is `repeatable`, or has an Idempotency-Key, is sent once more. Then
 * `landed(argument, get)` asks the server, and gives what the write would have, or nothing if it was not stored. `what`
 * names the write if that answer comes late.
 */
export function change(build, route, tags = [], { landed, repeatable, what, ...options } = {}) {
  const [method, path] = route.split(' ');
  return build.mutation({
    queryFn(argument, { dispatch }, _extra, send) {
      const { id: _id, headers, params, ...body } = argument ?? {};
      const url = path.replace(/:(\w+)/g, (_match, name) => encodeURIComponent(argument[name]));
      return sendAndVerify(() => send({ method, url, headers, params, ...(body.file ? body : { data: body }) }), {
        address: `${method} ${url} ${body.job_id}`,
        repeatable: repeatable || Boolean(headers?.['Idempotency-Key']),
        landed: landed && (async (get) => landed(argument, get)),
        what,
        refresh: () => dispatch(api.util.invalidateTags(tags)),
        dispatch,
      });
    },
    // Refreshing with no signal would only drop the saved copies.
    invalidatesTags: (_result, error) => (error && !error.status ? [] : tags),
    ...options,
  });
}

/** For endpoints whose data is saved for use offline. */
export const KEPT = { keepUnusedDataFor: Infinity };

/** Makes a write's reply the cached value of the read that `target(reply)` names as `[endpoint, argument]`. */
export const replacing = (target) => ({
  async onQueryStarted(_argument, { dispatch, queryFulfilled }) {
    const { data: value } = await queryFulfilled.catch(() => ({}));
    if (!value) return;
    const [endpointName, arg] = target(value);
    dispatch(api.util.upsertQueryEntries([{ endpointName, arg, value }]));
  },
});
