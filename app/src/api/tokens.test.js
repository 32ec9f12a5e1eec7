import { vault } from '../services/vault';
import { accessToken, loadTokens, setTokens } from './tokens';

const SAVED = { accessToken: 'saved', refreshToken: 'r', renewAt: Infinity };

beforeEach(() => setTokens(null));
afterEach(() => jest.restoreAllMocks());

async function startWithLockedKeychain() {
  const read = jest.spyOn(vault, 'read').mockRejectedValue(new Error('Locked'));
  await expect(loadTokens()).rejects.toThrow('Locked');
  return () => read.mockResolvedValue(SAVED);
}

test('a keychain that fails at the start is read again when a call needs it', async () => {
  const unlock = await startWithLockedKeychain();
  await expect(accessToken()).rejects.toMatchObject({ reason: 'unavailable' });
  unlock();
  expect(await accessToken()).toBe('saved');
});

test('tokens that become readable after a sign-out are not used', async () => {
  const unlock = await startWithLockedKeychain();
  unlock();
  const asked = accessToken();
  await setTokens(null);
  await expect(asked).rejects.toMatchObject({ reason: 'unavailable' });
});
