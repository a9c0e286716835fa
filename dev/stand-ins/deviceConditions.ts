/** Conditions of the simulated device. Each is a cookie, so the preview's API proxy sees it too. */
export type DeviceCondition =
  | 'offline'
  | 'cameraDenied'
  | 'photoLibraryDenied'
  | 'diskFull';

export function formatConditionCookie(
  condition: DeviceCondition,
  isActive: boolean,
): string {
  return `pelmet-${condition}=${isActive}`;
}

export function hasCondition(condition: DeviceCondition): boolean {
  return document.cookie.includes(formatConditionCookie(condition, true));
}
