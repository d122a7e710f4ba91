import { z } from 'zod';
import { parseShareCode } from '@/domain/sharing/shareCode';

const MAX_ENTRY_COUNT = 20;

const entrySchema = z.object({
  code: z.string(),
  token: z.string(),
  role: z.enum(['sender', 'receiver']),
});

type ShareTokenEntry = z.infer<typeof entrySchema>;

/** Each function may throw. */
export interface TokenStorage {
  readText: () => string;
  writeText: (text: string) => void;
  deleteText: () => void;
}

const normalizeCode = (code: string) => parseShareCode(code) ?? code;

/** The tokens of this phone's latest shares. They are stored, so that a claim survives a restart. */
export class ShareTokenStore {
  private entries: ShareTokenEntry[] | undefined;

  constructor(private readonly storage: TokenStorage) {}

  findEntry(code: string): ShareTokenEntry | undefined {
    return this.getEntries().find((entry) => entry.code === normalizeCode(code));
  }

  addEntry({ code, token, role }: ShareTokenEntry): ShareTokenEntry {
    const entry = { code: normalizeCode(code), token, role };
    this.entries = [entry, ...this.getEntries()].slice(0, MAX_ENTRY_COUNT);
    try {
      this.storage.writeText(JSON.stringify(this.entries));
    } catch {
      // A phone with full storage can still share, using the entries in memory.
    }
    return entry;
  }

  deleteEntries(): void {
    this.entries = [];
    this.storage.deleteText();
  }

  private getEntries(): ShareTokenEntry[] {
    try {
      this.entries ??= z.array(entrySchema).parse(JSON.parse(this.storage.readText()));
    } catch {
      // Nothing has been stored yet, or the system has cleared the cache.
      this.entries = [];
    }
    return this.entries;
  }
}
