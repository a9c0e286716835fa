import { DEMO_CREDENTIALS } from '../../demo/demoCredentials';
import { storeSession } from '../storeSession';

async function signInAsDemo(): Promise<void> {
  await storeSession(DEMO_CREDENTIALS);
  location.reload();
}

export function DemoLogin() {
  return (
    <section>
      <h2>Demo account</h2>
      <p>{DEMO_CREDENTIALS.email}</p>
      <p>{DEMO_CREDENTIALS.password}</p>
      <button onClick={signInAsDemo}>Open the demo account</button>
    </section>
  );
}
