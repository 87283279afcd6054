import OAuth2Server from '@node-oauth/oauth2-server';
import { minutesAfter } from '../../rules/time.js';
import { publicUrlOf } from '../config.js';
import { digest } from './secrets.js';
import { ACCESS_MINUTES, issueTokens, sessionOfRefreshToken } from './sessions.js';

const CODE_MINUTES = 5;

export const redirectUris = (config) => [`${publicUrlOf(config)}/app/callback`, 'supplyteacherjobs://callback'];

/** The authorization code flow with PKCE, for the one client there is: the app. */
export function createOAuth(ctx) {
  const client = () => ({
    id: 'app',
    grants: ['authorization_code', 'refresh_token'],
    redirectUris: redirectUris(ctx.config),
  });

  const model = {
    getClient: async (id) => id === 'app' && client(),

    async saveAuthorizationCode(code, _client, user) {
      const row = {
        code_hash: digest(code.authorizationCode),
        user_id: user.id,
        redirect_uri: code.redirectUri,
        challenge: code.codeChallenge,
        expires_at: minutesAfter(ctx.now(), CODE_MINUTES),
      };
      await ctx.write((tx) => tx.insertMany('sign_in_codes', [row]));
      return code;
    },

    // Reading a code spends it, so that two requests cannot both exchange it.
    async getAuthorizationCode(authorizationCode) {
      const row = await ctx.write((tx) =>
        tx.db
          .deleteFrom('sign_in_codes')
          .where('code_hash', '=', digest(authorizationCode))
          .where('expires_at', '>', ctx.now())
          .returningAll()
          .executeTakeFirst(),
      );
      return (
        row && {
          authorizationCode,
          // The library wants a date by its own clock. Ours was applied above.
          expiresAt: new Date(Date.now() + 60_000),
          redirectUri: row.redirect_uri,
          codeChallenge: row.challenge,
          codeChallengeMethod: 'S256',
          client: client(),
          user: { user_id: row.user_id },
        }
      );
    },
    revokeAuthorizationCode: async () => true,

    async getRefreshToken(refreshToken) {
      const user = await sessionOfRefreshToken(ctx, refreshToken);
      return user && { refreshToken, client: client(), user };
    },
    // A refresh token ends when its successor is first used: see sessions.js.
    revokeToken: async () => true,

    async saveToken(_proposed, tokenClient, user) {
      const tokens = await ctx.write((tx) => issueTokens(tx, user));
      if (!tokens) throw new OAuth2Server.InvalidGrantError('Invalid grant: this sign-in has ended');
      return { accessToken: tokens.access_token, refreshToken: tokens.refresh_token, client: tokenClient, user };
    },
  };

  const server = new OAuth2Server({
    model,
    requirePKCE: true,
    allowEmptyState: true,
    requireClientAuthentication: { authorization_code: false, refresh_token: false },
  });

  return {
    /** Where to send the browser of a user who has just proved who they are. */
    async redirectFor(user, query) {
      const response = new OAuth2Server.Response();
      await server.authorize(new OAuth2Server.Request({ method: 'GET', headers: {}, query }), response, {
        authenticateHandler: { handle: () => user },
      });
      return response.get('location');
    },

    async exchange(headers, body) {
      const request = new OAuth2Server.Request({ method: 'POST', headers, query: {}, body });
      try {
        const { accessToken, refreshToken } = await server.token(request, new OAuth2Server.Response());
        const expires_in = ACCESS_MINUTES * 60;
        return [200, { access_token: accessToken, refresh_token: refreshToken, token_type: 'Bearer', expires_in }];
      } catch (error) {
        if (error.code >= 500) throw error.inner ?? error;
        return [error.code, { error: error.name, error_description: error.message }];
      }
    },
  };
}
