import { fileOfPayRun } from '@rules/claims';
import { useSaveFile } from '../useSaveFile';

export function useSavePayRun() {
  const save = useSaveFile();
  return (run, by) => save({ path: `/coordinator/pay-runs/${run.id}.csv?by=${by}`, name: fileOfPayRun(run, by) });
}
