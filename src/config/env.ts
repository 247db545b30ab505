interface BuildEnvironment {
  dropboxAppKey: string | undefined;
  bugsnagApiKey: string | undefined;
}

/** Expo inlines these variables when it bundles the app. */
export const env: BuildEnvironment = {
  dropboxAppKey: process.env.EXPO_PUBLIC_DROPBOX_APP_KEY,
  bugsnagApiKey: process.env.EXPO_PUBLIC_BUGSNAG_API_KEY,
};
