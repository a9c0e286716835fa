/** A request that a device passes to another app. The preview's frame and the tests read it. */
export interface SystemAction {
  kind: 'share' | 'print' | 'dialer' | 'map' | 'settings';
  title: string;
  files: { name: string; uri: string }[];
}

export function recordSystemAction(
  kind: SystemAction['kind'],
  title: string,
  files: SystemAction['files'] = [],
): void {
  const action = { kind, title, files };
  (window.systemActions ??= []).push(action);
  window.parent.dispatchEvent(
    new CustomEvent('systemaction', { detail: action }),
  );
}
