/** Returns a function that shares one call of `load`, and calls it again only after a rejection. */
export function memoizeSuccess<Result>(load: () => Promise<Result>): () => Promise<Result> {
  let result: Promise<Result> | null = null;
  return () => {
    result ??= load().catch((error: unknown) => {
      result = null;
      throw error;
    });
    return result;
  };
}
