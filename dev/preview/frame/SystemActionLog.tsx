import { useEffect, useState } from 'react';
import type { SystemAction } from '../../stand-ins/systemActions';

const HEADINGS: Record<SystemAction['kind'], string> = {
  share: 'Shared',
  print: 'Sent to the printer',
  dialer: 'Opened in the dialler',
  map: 'Opened in the map',
  settings: 'Opened in system settings',
};

/** Shows the latest request that a device would pass to another app. */
export function SystemActionLog() {
  const [action, setAction] = useState<SystemAction>();

  useEffect(() => {
    const showAction = (event: CustomEvent<SystemAction>) =>
      setAction(event.detail);
    window.addEventListener('systemaction', showAction);
    return () => window.removeEventListener('systemaction', showAction);
  }, []);

  return (
    action && (
      <section>
        <h2>{HEADINGS[action.kind]}</h2>
        <p>{action.title}</p>
        {action.files.map(({ name, uri }) => (
          <a key={uri} href={uri} download={name}>
            <img src={uri} alt={name} />
          </a>
        ))}
      </section>
    )
  );
}
