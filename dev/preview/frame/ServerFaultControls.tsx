import axios from 'axios';
import { useEffect, useState } from 'react';

interface ServerFaults {
  failureStatus: number | null;
  delayMs: number;
}

const faultsUrl = import.meta.env.VITE_STAND_IN_FAULTS_URL;

/** Renders only under `npm run dev:stand-in`. */
export function ServerFaultControls() {
  const [faults, setFaults] = useState<ServerFaults>();

  useEffect(() => {
    if (faultsUrl) {
      axios
        .get<ServerFaults>(faultsUrl)
        .then(response => setFaults(response.data));
    }
  }, []);

  if (!faultsUrl || !faults) {
    return null;
  }

  const updateFaults = async (changes: Partial<ServerFaults>) => {
    const nextFaults = { ...faults, ...changes };
    setFaults(nextFaults);
    await axios.put(faultsUrl, nextFaults);
  };

  return (
    <section>
      <h2>Stand-in server</h2>
      <label>
        Failure
        <select
          value={faults.failureStatus ?? ''}
          onChange={event =>
            updateFaults({ failureStatus: Number(event.target.value) || null })
          }
        >
          <option value="">None</option>
          <option>429</option>
          <option>500</option>
          <option>503</option>
        </select>
      </label>
      <label>
        Delay
        <select
          value={faults.delayMs}
          onChange={event =>
            updateFaults({ delayMs: Number(event.target.value) })
          }
        >
          <option value={0}>None</option>
          <option value={2_000}>2 s</option>
          <option value={12_000}>12 s (timeout)</option>
        </select>
      </label>
    </section>
  );
}
