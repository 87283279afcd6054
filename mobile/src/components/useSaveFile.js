import { dropDownload, handOver } from '@/device/files';
import { download } from '@/net/downloads';
import { useConfirm } from './Confirm';

const KEPT_FOR_OTHER_APPS_MS = 10 * 60_000;

/**
 * Gives `save({path, name})`, which downloads an API path. A browser saves the file, and a phone or an iPhone's
 * home-screen app offers it to other apps.
 */
export function useSaveFile() {
  const confirm = useConfirm();

  // Safari opens its share sheet only just after a tap, and a slow download outlasts that.
  async function afterAnotherTap(file, error) {
    if (error.name !== 'NotAllowedError') throw error;
    const question = { title: 'Your file is ready', message: file.name, yes: 'Save or share', look: 'main' };
    if (await confirm(question)) await handOver(file);
  }

  return async (wanted) => {
    const file = await download(wanted);
    await handOver(file)
      .catch((error) => afterAnotherTap(file, error))
      .finally(() => setTimeout(dropDownload, KEPT_FOR_OTHER_APPS_MS, file.uri));
  };
}
