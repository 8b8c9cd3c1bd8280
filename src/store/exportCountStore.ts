import { create } from 'zustand';

interface ExportCountState {
  exportCount: number;
}

export const useExportCountStore = create<ExportCountState>(() => ({ exportCount: 0 }));

/** Returns the new count. */
export function incrementExportCount(): number {
  const exportCount = useExportCountStore.getState().exportCount + 1;
  useExportCountStore.setState({ exportCount });
  return exportCount;
}
