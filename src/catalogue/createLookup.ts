/** Indexes catalogue entries by id. For an unknown id, `find` returns undefined and `get` throws. */
export function createLookup<Entry>(
  entryType: string,
  entries: readonly Entry[],
  getId: (entry: Entry) => string,
) {
  const entryById = new Map(entries.map((entry) => [getId(entry), entry]));
  return {
    find: (id: string): Entry | undefined => entryById.get(id),
    get: (id: string): Entry => {
      const entry = entryById.get(id);
      if (!entry) throw new Error(`The catalogue has no ${entryType} with id "${id}".`);
      return entry;
    },
  };
}
