import { randomUUID } from 'node:crypto';
import { calculatePKCECodeChallenge, randomPKCECodeVerifier } from 'openid-client';
import { PHONE_REDIRECT_URI } from '@glowstep/core/contract/platformSignIn';
import { createGrant } from '../../../src/controllers/platformSignIn/grants';
import { writeMedia } from '../../../src/media/mediaFiles';
import { createExpiringMediaUrl } from '../../../src/media/mediaUrls';
import { insertRoutine } from '../catalogue';

const codeVerifier = randomPKCECodeVerifier();
const codeChallenge = await calculatePKCECodeChallenge(codeVerifier);

async function requestCode({ anonymous, mailer }) {
  await anonymous
    .post('/auth/codes')
    .send({ email: `${randomUUID()}@glowstep.test` })
    .expect(204);
  const [{ email, code }] = mailer.messages;
  return { email, code };
}

async function insertGrant({ context }, email: string, isEmailTrusted: boolean) {
  const identity = { issuer: 'https://provider.test', subject: randomUUID(), email, isEmailTrusted };
  return {
    grantCode: await createGrant(context, { provider: 'google', codeChallenge }, identity),
    codeVerifier,
  };
}

export const PUBLIC_ROUTES = {
  'GET /health': { status: 200 },
  'GET /covers/:mediaId': {
    status: 200,
    async createInput({ server }) {
      const mediaId = await writeMedia(server.context.settings.mediaDirectory, 'jpg', 'cover');
      await insertRoutine({ coverMediaId: mediaId, isFree: false });
      return { params: { mediaId } };
    },
  },
  'GET /media/:mediaId': {
    status: 200,
    async createInput({ server }) {
      const mediaId = await writeMedia(server.context.settings.mediaDirectory, 'mp4', 'video');
      const { searchParams } = new URL(
        createExpiringMediaUrl(server.context.settings, mediaId),
        server.origin,
      );
      return { params: { mediaId }, query: Object.fromEntries(searchParams) };
    },
  },
  'POST /auth/codes': {
    status: 204,
    createInput: () => ({ body: { email: 'mia@glowstep.test', language: 'de' } }),
  },
  'POST /auth/tokens': {
    status: 200,
    createInput: async ({ server }) => ({ body: await requestCode(server) }),
  },
  'GET /auth/providers': { status: 200 },
  'GET /auth/providers/:provider/start': {
    status: 303,
    createInput: () => ({
      params: { provider: 'google' },
      query: {
        redirect_uri: PHONE_REDIRECT_URI,
        state: 'app-state',
        code_challenge: codeChallenge,
        code_challenge_method: 'S256',
      },
    }),
  },
  'GET /auth/providers/:provider/callback': {
    status: 303,
    createInput: () => ({ params: { provider: 'google' }, query: { state: 'unknown', code: 'unknown' } }),
  },
  'POST /auth/providers/:provider/callback': {
    status: 303,
    createInput: () => ({ params: { provider: 'apple' }, rawBody: 'state=unknown&code=unknown' }),
  },
  'POST /auth/grants': {
    status: 200,
    createInput: async ({ server }) => ({
      body: await insertGrant(server, `${randomUUID()}@glowstep.test`, true),
    }),
  },
  'POST /auth/grants/confirmed': {
    status: 200,
    async createInput({ server }) {
      const { email, code } = await requestCode(server);
      return { body: { ...(await insertGrant(server, email, false)), code } };
    },
  },
};
