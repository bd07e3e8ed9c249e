import Constants from 'expo-constants';

const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

export const defaultServerUrl = `http://${developmentHost}:3000`;
