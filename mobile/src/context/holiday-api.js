import { has, pick } from '@/helpers/merging';
import { api, change, KEPT, replacing } from './api';

/** The agency's own holidays among those of a reply, as they are saved. */
export const ownHolidays = ({ items }) =>
  items.filter((holiday) => !holiday.bank).map((holiday) => pick(holiday, ['label', 'from', 'to']));

export const { useHolidaysQuery, useSaveHolidaysMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    holidays: build.query({ query: () => '/holidays', providesTags: ['Holidays'], ...KEPT }),
    saveHolidays: change(build, 'PUT /holidays', ['Holidays'], {
      what: 'The change to the holidays',
      async landed({ items }, get) {
        const stored = await get('/holidays');
        const own = ownHolidays(stored);
        return own.length === items.length && items.every((holiday) => has(own, holiday)) && stored;
      },
      ...replacing(() => ['holidays']),
    }),
  }),
});
