import { defaultServerUrl } from '../platform/serverUrl';

export const serverUrl = (process.env.EXPO_PUBLIC_API_URL || defaultServerUrl).replace(/\/+$/, '');

export const apiUrl = `${serverUrl}/api`;

export function fileUrl(key: string, size?: 'thumb'): string {
  return `${apiUrl}/files/${key}${size ? `?size=${size}` : ''}`;
}
