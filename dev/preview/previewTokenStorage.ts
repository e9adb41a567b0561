import type { TokenStorage } from '@/services/tokenStorage';

const TOKEN_KEY = 'preview.sessionToken';

export const previewTokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
