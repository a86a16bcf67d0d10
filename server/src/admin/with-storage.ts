import type { JobServices } from '../jobs/job';
import { readSettings, StorageSettings } from '../settings';
import { openStorage } from '../storage';

export async function withStorage(work: (storage: JobServices) => Promise<void>): Promise<void> {
  const storage = await openStorage(readSettings(StorageSettings));
  await work(storage).finally(() => storage.bulkDb.close());
}
