import { useEffect } from 'react';

import { getRunRecorder, useLiveRunState } from '@/store/liveRun';
import { showError } from '@/store/overlays';

/** Restores the run that was active or unsaved when the app last ran. */
export function useRunRecovery(): void {
  useEffect(() => {
    getRunRecorder()
      .restoreRun()
      .catch((error: unknown) => {
        // The recorder reads the storage again before it starts a run.
        useLiveRunState.setState({ run: null });
        showError(error);
      });
  }, []);
}
