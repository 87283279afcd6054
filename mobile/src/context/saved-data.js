import * as yup from 'yup';
import { stored } from '@/device/storage';
import { selectMe } from './account-api';
import { api } from './api';
import { boardRestored, selectMatched, selectMine } from './board';
import { draftsRestored } from './drafts';
import { schoolApi } from './school-api';

// The copy on the device that the app starts from, and shows when it is offline.

const FORMAT = 1;
const SAVE_AFTER_MS = 300;
const LISTS = ['matchedJobs', 'myJobs'];

/** Of each list, at 30 jobs to a page. */
export const SAVED_PAGES = 4;

// Enough of each shape to know that the screens can draw it.
const named = yup.object({ name: yup.string().required() }).required();
const list = yup.object({ pages: yup.array(yup.object({ items: yup.array().required() })).required() });
const SHAPES = {
  me: yup.object({ role: yup.string().required(), agency: named }),
  school: named.shape({ contacts: yup.array().required(), photos: yup.array().required() }),
  matchedJobs: list,
  myJobs: list,
  liveNotices: yup.object({ items: yup.array().required() }),
  holidays: yup.object({ items: yup.array().required() }),
  availability: yup.object({ days: yup.array().required(), booked: yup.array().required() }),
};
const isReadable = (entry) => SHAPES[entry?.endpointName]?.required().isValidSync(entry.value, { strict: true });

function snapshotOf(state) {
  const { userId } = state.session;
  const me = selectMe(state);
  // Only a teacher has jobs to keep, and one whose approval is withdrawn keeps none.
  if (me?.role !== 'teacher') return { format: FORMAT, userId, entries: [{ endpointName: 'me', value: me }] };

  const schools = new Set([...selectMine(state), ...selectMatched(state)].map((job) => job.school_id));
  const entries = Object.values(state.api.queries).flatMap(({ endpointName, originalArgs: arg, data }) => {
    if (!data || !SHAPES[endpointName] || (endpointName === 'school' && !schools.has(arg))) return [];
    const value = LISTS.includes(endpointName)
      ? { pages: data.pages.slice(0, SAVED_PAGES), pageParams: data.pageParams.slice(0, SAVED_PAGES) }
      : data;
    return [{ endpointName, arg, value }];
  });
  return { format: FORMAT, userId, entries, ...state.board };
}

export const restoreSavedData = (userId) => async (dispatch) => {
  const [saved, drafts] = await Promise.all(
    [stored.savedData, stored.drafts(userId)].map((slot) => slot.read().catch(() => null)),
  );
  dispatch(draftsRestored({ ...drafts }));
  if (saved?.format !== FORMAT || saved.userId !== userId || !Array.isArray(saved.entries)) return;

  dispatch(api.util.upsertQueryEntries(saved.entries.filter(isReadable)));
  const news = Object.entries({ ...saved.news }).map(([id, item]) => [
    id,
    item?.closed ? { ...item, gone: true } : { ...item },
  ]);
  const accepts = Object.entries({ ...saved.accepts }).map(([id, progress]) => [
    id,
    progress === 'missed' ? progress : 'unsure',
  ]);
  dispatch(boardRestored({ news: Object.fromEntries(news), accepts: Object.fromEntries(accepts) }));
};

/** Keeps the device's copy in step with the store. Returns the function that stops it. */
export function keepSaved(store) {
  let last = store.getState();
  let timer;
  // A full disk must not stop the app: it only loses the copy for offline use.
  const save = (slot, value) => slot.write(value).catch((error) => console.warn(error));

  const unsubscribe = store.subscribe(() => {
    const state = store.getState();
    if (state.drafts !== last.drafts) save(stored.drafts(state.session.userId), state.drafts);
    if (state.api.queries !== last.api.queries || state.board !== last.board) {
      timer ??= setTimeout(() => {
        timer = undefined;
        save(stored.savedData, snapshotOf(store.getState()));
      }, SAVE_AFTER_MS);
    }
    last = state;
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/** Fetches, one at a time, those of these jobs' schools that are not saved or have changed, for use at the gate. */
export const saveSchools = (jobs) => async (dispatch, getState) => {
  const { school } = schoolApi.endpoints;
  for (const job of jobs) {
    const saved = school.select(job.school_id)(getState()).data;
    if (saved && (saved.revision ?? 0) >= (job.school.revision ?? 0)) continue;
    if ((await dispatch(school.initiate(job.school_id, { subscribe: false, forceRefetch: true }))).isError) return;
  }
};
