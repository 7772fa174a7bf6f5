// Arranges the dev server's state over HTTP. Jest and Playwright share this module.
import { randomUUID } from 'node:crypto';

// The Jest harness replaces the global `fetch` with one that can go offline.
const nodeFetch = globalThis.fetch;

export type Credentials = { username: string; password: string };

export type IssuedCard = {
  cardNumber: string;
  expiryMonth: number;
  expiryYear: number;
  cvv: string;
  processorCardId: string;
};

export type Cardholder = Credentials & { card: IssuedCard };

type ProcessorCard = Pick<IssuedCard, 'processorCardId'>;
type MessageFields = { merchant?: Record<string, unknown>; [field: string]: unknown };

const MAX_SIGN_IN_FAILURE_COUNT = 5;

const DEMO_CREDENTIALS = { username: 'maya', password: 'portland-rain' };

const DEFAULT_MERCHANT = {
  id: 'mer_basalt_coffee',
  name: 'SQ *BASALT COFFEE 0042',
  mcc: '5814',
  city: 'Portland',
  region: 'OR',
  country: 'US',
  lat: 45.52,
  lng: -122.68,
};

export type ServerClient = ReturnType<typeof createServerClient>;
export type Session = Awaited<ReturnType<ServerClient['signIn']>>;
export type Account = { session: Session; card: { id: string } & ProcessorCard };

export function createServerClient(url: string) {
  let clockTime: string | null = null;

  /** Resolves to the response's JSON, and rejects on any status but 2xx. */
  async function sendRequest(method: string, path: string, body?: unknown, token?: string) {
    const response = await nodeFetch(`${url}${path}`, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned status ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : undefined;
  }

  function createMessage({ processorCardId }: ProcessorCard, fields: MessageFields) {
    return {
      id: `msg_${randomUUID()}`,
      processorCardId,
      occurredAt: clockTime ?? new Date().toISOString(),
      ...fields,
    };
  }

  function createPurchase({ merchant, ...fields }: MessageFields) {
    return {
      transactionId: `txn_${randomUUID()}`,
      amountCents: 2000,
      channel: 'inPerson',
      ...fields,
      merchant: { ...DEFAULT_MERCHANT, ...merchant },
    };
  }

  const client = {
    url,
    sendRequest,

    /** Creates a cardholder who holds one card and has not linked it. */
    createCardholder(): Promise<Cardholder> {
      return sendRequest('POST', '/dev/cardholders');
    },

    async getOneTimeCode(username: string) {
      const path = `/dev/mail?username=${encodeURIComponent(username)}`;
      const mails: { body: string }[] = (await sendRequest('GET', path)).items;
      const code = mails.map(({ body }) => /\b\d{6}\b/.exec(body)?.[0]).find(Boolean);
      if (code === undefined) {
        throw new Error(`No mail to username=${username} has a one-time code`);
      }
      return code;
    },

    /** Signs in without the app. `session.sendRequest` calls the API as that cardholder. */
    async signIn({ username, password }: Credentials, fields: Record<string, unknown> = {}) {
      const { challengeId } = await sendRequest('POST', '/auth/login', { username, password });
      const code = await client.getOneTimeCode(username);
      const { token } = await sendRequest('POST', '/auth/verify', {
        challengeId,
        code,
        timeZone: 'America/Los_Angeles',
        language: 'en',
        deviceName: 'Test phone',
        ...fields,
      });
      return {
        token: token as string,
        sendRequest: (method: string, path: string, body?: unknown) =>
          sendRequest(method, path, body, token),
      };
    },

    /** Sends wrong passwords until the server locks sign-in for `username`. */
    async lockSignIn(username: string) {
      for (let attempt = 0; attempt < MAX_SIGN_IN_FAILURE_COUNT; attempt += 1) {
        await sendRequest('POST', '/auth/login', { username, password: 'wrong' }).catch(() => {});
      }
    },

    /** Resolves to the API's card, with the `processorCardId` that processor messages need. */
    async linkCard(session: { token: string }, { processorCardId, ...details }: IssuedCard) {
      const card = await sendRequest('POST', '/cards/link', details, session.token);
      return { ...card, processorCardId } as { id: string; last4: string } & ProcessorCard;
    },

    /** The usual starting point: a new cardholder, signed in, with one linked card. */
    async createAccount() {
      const cardholder = await client.createCardholder();
      const session = await client.signIn(cardholder);
      return { cardholder, session, card: await client.linkCard(session, cardholder.card) };
    },

    /** Signs in as the demo cardholder with 14 months of history. Jest's servers lack her. */
    async signInToDemoAccount() {
      const session = await client.signIn(DEMO_CREDENTIALS, { deviceName: 'iPhone 15' });
      const cards: { id: string; last4: string }[] = (await session.sendRequest('GET', '/cards'))
        .items;
      return { session, cards, card: cards[0]! };
    },

    /** Asks for a decision. The default is $20 in person at a Portland coffee shop. */
    async authorizePurchase(card: ProcessorCard, fields: MessageFields = {}) {
      const message = createMessage(card, createPurchase(fields));
      const decision = await sendRequest('POST', '/dev/processor/authorizations', message);
      return decision as { approved: boolean; declineReason: string | null };
    },

    /** Records a posted purchase without a decision, as a clearing does. */
    async postPurchase(card: ProcessorCard, fields: MessageFields = {}) {
      await client.sendEvent(card, 'transaction.cleared', fields);
    },

    /** A `transaction.*` event gets the default purchase's fields. */
    async sendEvent(card: ProcessorCard, type: string, fields: MessageFields = {}) {
      const eventFields = type.startsWith('transaction.') ? createPurchase(fields) : fields;
      const message = createMessage(card, { type, ...eventFields });
      await sendRequest('POST', '/dev/processor/events', message);
    },

    /** Resolves once no job is due or running: history import, recurring detection, pushes. */
    waitForJobs: () => sendRequest('POST', '/dev/jobs/wait'),

    /** Sets the server's clock to an RFC 3339 instant, or to real time with null. */
    async setClock(now: string | null) {
      clockTime = now;
      await sendRequest('PUT', '/dev/clock', { now });
    },
  };
  return client;
}
