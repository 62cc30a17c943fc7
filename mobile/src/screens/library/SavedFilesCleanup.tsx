import { deleteSavedFiles } from '../../services/device/files/savedFiles';
import { useSignOutTask } from '../../store/session/hooks';

/** Mounted for the whole session, because the files may date from an earlier launch. */
export function SavedFilesCleanup() {
  useSignOutTask(deleteSavedFiles);
  return null;
}
