import { api, change } from './api';

const IMPORT = 'POST /coordinator/:kind/import';

export const { usePreviewImportMutation, useImportListMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    previewImport: change(build, IMPORT, [], { repeatable: true }),
    importList: change(build, IMPORT, ['Schools', 'People'], { repeatable: true }),
  }),
});
