import { TOKEN_KEY, type TokenStore } from './tokenStore';

export const tokenStorage: TokenStore = {
  read: async () => localStorage.getItem(TOKEN_KEY),

  async write(token) {
    if (token === null) localStorage.removeItem(TOKEN_KEY);
    else localStorage.setItem(TOKEN_KEY, token);
  },
};
