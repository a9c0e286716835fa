import { DEMO_CREDENTIALS } from '../demo/demoCredentials';

export function printAddresses(portsByLabel: Record<string, number>): void {
  const rows = [
    ...Object.entries(portsByLabel).map(([label, port]) => [
      label,
      `http://127.0.0.1:${port}`,
    ]),
    ['Demo login', `${DEMO_CREDENTIALS.email} / ${DEMO_CREDENTIALS.password}`],
  ];
  console.log('\nPelmet is running. Press Ctrl-C to stop.\n');
  rows.forEach(([label, value]) =>
    console.log(`  ${label.padEnd(14)}${value}`),
  );
  console.log();
}
