import { getFunctionsEmulatorUrl } from '../../dev/emulators';
import { SAMPLE_TRANSCRIPTS } from '../../dev/functions/sampleTranscripts';
import { parseResponseSchema } from '../../domain/api/parseMessage';
import { createEmulatorAccount, deleteEmulatorAccount } from './emulatorAccounts';
import { createHandlerRequest, createTranscribeRequest, TEXT_BY_CERTAINTY } from './fixtures';
import { postJson } from './loopbackServer';

const PARSE_URL = `${getFunctionsEmulatorUrl()}/parseMessage`;
const TRANSCRIBE_URL = `${getFunctionsEmulatorUrl()}/transcribe`;

let idToken;

beforeAll(async () => {
  ({ idToken } = await createEmulatorAccount());
});

describe('parseMessage on the emulator', () => {
  it('returns an expense for a signed-in user', async () => {
    const { body } = await postJson(PARSE_URL, createHandlerRequest('spent 20 on groceries'), idToken);

    expect(parseResponseSchema.parse(body)).toMatchObject({ intent: 'expense', amount: 20, category: 'groceries' });
  });

  it('returns unclear when the stub model declines', async () => {
    const { body } = await postJson(PARSE_URL, createHandlerRequest(TEXT_BY_CERTAINTY.uncertain), idToken);

    expect(body).toMatchObject({ intent: 'unclear', parser: 'fallback' });
  });

  it('returns status 401 for a malformed token', async () => {
    const { status, body } = await postJson(PARSE_URL, createHandlerRequest('coffee 4'), 'not-a-token');

    expect([status, body.error.code]).toEqual([401, 'unauthenticated']);
  });

  it('returns status 401 for the token of a deleted user', async () => {
    const account = await createEmulatorAccount();
    await deleteEmulatorAccount(account.idToken);

    const { status } = await postJson(PARSE_URL, createHandlerRequest('coffee 4'), account.idToken);

    expect(status).toBe(401);
  });

  it.each([
    ['malformed JSON', '{"text":'],
    ['an empty body', ''],
  ])('returns status 400 for %s', async (_description, body) => {
    const headers = { Authorization: `Bearer ${idToken}`, 'Content-Type': 'application/json' };

    const response = await fetch(PARSE_URL, { method: 'POST', headers, body });

    expect(response.status).toBe(400);
  });
});

describe('transcribe on the emulator', () => {
  it.each([
    ['english.m4a', 'en', SAMPLE_TRANSCRIPTS.en],
    ['english.m4a', 'ar', SAMPLE_TRANSCRIPTS.ar],
    ['english.webm', 'auto', SAMPLE_TRANSCRIPTS.en],
  ])('returns a sample sentence for %s with voiceLang=%s', async (fileName, voiceLang, expectedSamples) => {
    const { body } = await postJson(TRANSCRIBE_URL, createTranscribeRequest(fileName, voiceLang), idToken);

    expect(expectedSamples).toContain(body.text);
  });

  it('returns status 413 for a 35 s clip', async () => {
    const { status } = await postJson(TRANSCRIBE_URL, createTranscribeRequest('silence-35s.m4a'), idToken);

    expect(status).toBe(413);
  });
});
