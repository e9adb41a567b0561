import { create } from 'zustand';

export interface Snackbar {
  /** Lets the caller hide this snackbar, and no other, later. */
  id?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useSnackbarStore = create<{ snackbar: Snackbar | null }>(() => ({ snackbar: null }));

/** The height of the last snackbar that was laid out, in points. */
export const useSnackbarLayoutStore = create(() => ({ height: 0 }));

/** Lets a screen keep its own bottom controls clear of the snackbar. Zero while none is shown. */
export function useSnackbarHeight(): number {
  const isVisible = useSnackbarStore(({ snackbar }) => snackbar !== null);
  return useSnackbarLayoutStore(({ height }) => (isVisible ? height : 0));
}

/** Replaces the visible snackbar: there is never more than one. */
export function showSnackbar(snackbar: Snackbar): void {
  useSnackbarStore.setState({ snackbar });
}

/** Hides the visible snackbar; with `id`, only if it has that id. */
export function hideSnackbar(id?: string): void {
  if (id === undefined || useSnackbarStore.getState().snackbar?.id === id) {
    useSnackbarStore.setState({ snackbar: null });
  }
}
