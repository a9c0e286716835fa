/** Turns "data.spaces.0.widthM: must be at most 20" into "Width: must be at most 20". */
export function formatRejectionReason(serverMessage: string): string {
  const [, fieldName, reason] =
    serverMessage.match(/^[\w.]*\.([a-zA-Z]+)[.\d]*: (.*)$/) ?? [];
  if (!fieldName) {
    return serverMessage;
  }
  const label = fieldName
    .replace(/M$/, '')
    .replace(/[A-Z]/g, letter => ` ${letter.toLowerCase()}`);
  return `${label[0].toUpperCase()}${label.slice(1)}: ${reason.replace(
    /^Value error, /,
    '',
  )}`;
}
