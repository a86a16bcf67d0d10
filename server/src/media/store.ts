export interface MediaStore {
  put(name: string, bytes: Buffer): Promise<void>;
  get(name: string): Promise<Buffer>;
  /** Succeeds when there is no such file. */
  remove(name: string): Promise<void>;
}
