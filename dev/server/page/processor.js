export const DAY_MS = 86_400_000;

export async function sendRequest(method, path, body) {
  const response = await fetch(`/dev${path}`, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: body && JSON.stringify(body),
  });
  const result = await response.json();
  if (!response.ok) {
    throw new Error(result.message);
  }
  return result;
}

export function generateId(prefix) {
  return `${prefix}_${Math.random().toString(36).slice(2)}`;
}

/** Returns the server's time, which `PUT /dev/clock` may have fixed, plus `dayOffset` days. */
export async function getServerTime(dayOffset = 0) {
  const { now } = await sendRequest('GET', '/clock');
  return new Date(Date.parse(now) + dayOffset * DAY_MS).toISOString();
}

/** Sends `message` unchanged, so a second call with it is a duplicate delivery. */
export function deliverMessage(message) {
  const path = message.type === 'authorization' ? 'authorizations' : 'events';
  return sendRequest('POST', `/processor/${path}`, message);
}

/** Sends a new message of `type`. `fields` holds at least `processorCardId`. */
export async function sendMessage(type, fields) {
  const occurredAt = await getServerTime();
  return deliverMessage({ occurredAt, ...fields, type, id: generateId('msg') });
}
