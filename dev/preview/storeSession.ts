import axios from 'axios';
import { SessionStorage } from '../../src/services/session/SessionStorage';
import type { Credentials } from '../AccountSeeder';
import { browserSecureStorage } from '../stand-ins/browserStorage';

/** Signs in and stores the session, so that the app starts signed in. */
export async function storeSession(credentials: Credentials): Promise<void> {
  const response = await axios.post('/api/auth/signin', credentials);
  const { user, refreshToken } = response.data;
  await new SessionStorage(browserSecureStorage).saveSession({
    user,
    refreshToken,
  });
}
