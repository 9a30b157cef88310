import { isAccountDeleted } from './deletedAccountCheck';

const AUTH = {
  config: { apiScheme: 'https', tokenApiHost: 'token.qirsh.test', apiKey: 'key' },
  emulatorConfig: null,
};

function mockResponse(status, message) {
  return jest.spyOn(globalThis, 'fetch').mockResolvedValue(Response.json({ error: { message } }, { status }));
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('isAccountDeleted', () => {
  it('posts the refresh token to the token endpoint', async () => {
    const fetchMock = mockResponse(200);

    await isAccountDeleted(AUTH, 'a+b');

    expect(fetchMock).toHaveBeenCalledWith(
      'https://token.qirsh.test/v1/token?key=key',
      expect.objectContaining({ method: 'POST', body: 'grant_type=refresh_token&refresh_token=a%2Bb' })
    );
  });

  it.each([
    [400, 'USER_NOT_FOUND', true],
    [400, 'TOKEN_EXPIRED', false],
    [400, 'USER_DISABLED', false],
    [400, 'INVALID_REFRESH_TOKEN', false],
    [200, undefined, false],
  ])('maps status %d with %s to %s', async (status, message, expected) => {
    mockResponse(status, message);

    expect(await isAccountDeleted(AUTH, 'token')).toBe(expected);
  });

  it('rejects with noNetwork for status 503', async () => {
    mockResponse(503, 'UNAVAILABLE');

    await expect(isAccountDeleted(AUTH, 'token')).rejects.toMatchObject({ code: 'noNetwork' });
  });

  it('rejects with noNetwork after 5 s without a response', async () => {
    jest.useFakeTimers();
    jest
      .spyOn(globalThis, 'fetch')
      .mockImplementation((_, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)));

    const result = isAccountDeleted(AUTH, 'token');
    jest.advanceTimersByTime(5000);

    await expect(result).rejects.toMatchObject({ code: 'noNetwork' });
  });
});
