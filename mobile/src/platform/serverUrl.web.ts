export const defaultServerUrl = __DEV__ ? `http://${location.hostname}:3000` : location.origin;
