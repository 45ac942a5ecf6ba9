import {useState, type ReactElement} from 'react';
import type {PhoneHarness} from '../../harness';
import {FRESH_INSTALL, startPhone} from '../currentPhone';

const GRANTED_GOLD = 500;

interface DataSectionProps {
  harness: PhoneHarness;
  isProcessRunning: boolean;
}

export function DataSection({
  harness,
  isProcessRunning,
}: DataSectionProps): ReactElement {
  const [isLoading, setLoading] = useState(false);

  function loadDemoData(): void {
    setLoading(true);
    // The simulation runs in microtasks, so the label needs a frame to be painted first.
    requestAnimationFrame(() =>
      setTimeout(() =>
        startPhone({hasDemoData: true}).finally(() => setLoading(false)),
      ),
    );
  }

  return (
    <section>
      <h2>Data</h2>
      <div className="panel-row">
        <button className="primary" disabled={isLoading} onClick={loadDemoData}>
          {isLoading ? 'Loading…' : 'Load demo data'}
        </button>
        <button onClick={() => startPhone(FRESH_INSTALL)}>Fresh install</button>
        <button
          disabled={!isProcessRunning}
          onClick={() => harness.grantGold(GRANTED_GOLD)}>
          +{GRANTED_GOLD} gold
        </button>
      </div>
    </section>
  );
}
