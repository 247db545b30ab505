type OptionName = 'seed' | 'language' | 'dropbox' | 'camera' | 'contacts' | 'mail';

/** Reads a query parameter of the preview's URL. docs/development.md lists the values. */
export function getOption(name: OptionName): string | null {
  return new URLSearchParams(location.search).get(name);
}
