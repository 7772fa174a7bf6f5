import { formatCents } from './dom.js';
import { generateId, getServerTime, sendMessage, sendRequest } from './processor.js';

export const { items: MERCHANTS } = await sendRequest('GET', '/merchants');

export const LOCATIONS = {
  portland: { city: 'Portland', region: 'OR', country: 'US', lat: 45.52, lng: -122.68 },
  seattle: { city: 'Seattle', region: 'WA', country: 'US', lat: 47.61, lng: -122.33 },
  losAngeles: { city: 'Los Angeles', region: 'CA', country: 'US', lat: 34.05, lng: -118.24 },
  newYork: { city: 'New York', region: 'NY', country: 'US', lat: 40.71, lng: -74.01 },
  toronto: { city: 'Toronto', region: 'ON', country: 'CA', lat: 43.65, lng: -79.38 },
  paris: { city: 'Paris', country: 'FR', lat: 48.86, lng: 2.35 },
  unlocated: { city: 'Salem', region: 'OR', country: 'US' },
};

const DECLINE_REASONS = {
  closed: 'The card is closed.',
  frozen: 'The card is frozen.',
  merchant: 'The merchant is blocked.',
  channel: 'Online or international use is off.',
  location: 'The place is outside the allowed area.',
  category: 'The category is blocked.',
  limit: 'It would pass a spending limit.',
};

/** Returns the fields that all messages of a new transaction share. */
export function buildPurchase(card, { merchantKey, locationKey, ...fields }) {
  const { details, channel } = MERCHANTS.find(({ key }) => key === merchantKey);
  // Another place is another branch, so the original merchant keeps its address.
  const branch = { id: `${details.id}_${locationKey}`, name: details.name, mcc: details.mcc };
  return {
    ...fields,
    processorCardId: card.processorCardId,
    transactionId: generateId('txn'),
    channel: fields.channel || channel,
    merchant: locationKey ? { ...branch, ...LOCATIONS[locationKey] } : details,
  };
}

export function getMerchantName(merchant) {
  return MERCHANTS.find(({ details }) => details.name === merchant.name)?.name ?? merchant.name;
}

export function describePurchase({ amountCents, merchant }) {
  return `${formatCents(amountCents)} at ${getMerchantName(merchant)}.`;
}

export function describeDecision(purchase, { approved, declineReason }) {
  const description = describePurchase(purchase);
  return approved
    ? { title: 'Approved', detail: description, tone: 'accent' }
    : {
        title: `Declined: ${declineReason}`,
        detail: `${description} ${DECLINE_REASONS[declineReason] ?? ''}`,
        tone: 'danger',
      };
}

export async function authorizePurchase(purchase) {
  return describeDecision(purchase, await sendMessage('authorization', purchase));
}

export async function flagPurchase({ processorCardId, transactionId }) {
  await sendMessage('risk.flagged', { processorCardId, transactionId });
  return { title: 'Flagged as suspicious', detail: 'The cardholder gets an alert.' };
}

function createAuthorizationScenario(options) {
  return (card) => authorizePurchase(buildPurchase(card, options));
}

function createEventScenario(type, title, options) {
  return async (card) => {
    const purchase = buildPurchase(card, options);
    await sendMessage(type, purchase);
    return { title, detail: describePurchase(purchase) };
  };
}

async function sendSuspiciousPurchase(card) {
  const purchase = buildPurchase(card, { merchantKey: 'volt', amountCents: 64999 });
  const decision = await authorizePurchase(purchase);
  await flagPurchase(purchase);
  return { ...decision, detail: `${decision.detail} Flagged as suspicious.` };
}

async function sendMonthlySeries(card) {
  for (const dayOffset of [-61, -31, -1]) {
    const occurredAt = await getServerTime(dayOffset);
    const options = { merchantKey: 'parks-fund', amountCents: 1500, isRecurring: true, occurredAt };
    await sendMessage('transaction.cleared', buildPurchase(card, options));
  }
  return { title: 'Three charges posted', detail: '$15.00, 30 days apart. See Recurring.' };
}

export const buyGroceries = createAuthorizationScenario({
  merchantKey: 'fernhill',
  amountCents: 2480,
});

export const PURCHASE_SCENARIOS = {
  Dinner: createAuthorizationScenario({ merchantKey: 'noodle', amountCents: 2000 }),
  Gas: createAuthorizationScenario({ merchantKey: 'ridgeline', amountCents: 4800 }),
  Online: createAuthorizationScenario({ merchantKey: 'parcelly', amountCents: 3499 }),
  ATM: createAuthorizationScenario({ merchantKey: 'atm', amountCents: 6000 }),
  California: createAuthorizationScenario({ merchantKey: 'aquarium', amountCents: 5995 }),
  Abroad: createAuthorizationScenario({
    merchantKey: 'lisbon-hotel',
    amountCents: 13043,
    originalAmountMinorUnits: 12000,
    originalCurrency: 'EUR',
  }),
};

export const SPECIAL_SCENARIOS = {
  'Suspicious purchase': sendSuspiciousPurchase,
  'Recurring charge': createAuthorizationScenario({
    merchantKey: 'streamline',
    amountCents: 1549,
    isRecurring: true,
    isCardOnFile: true,
  }),
  'Monthly series': sendMonthlySeries,
  '$0 verification': createAuthorizationScenario({
    merchantKey: 'airline',
    amountCents: 0,
    isCardOnFile: true,
  }),
  'Forced post': createEventScenario('transaction.cleared', 'Posted with no authorization', {
    merchantKey: 'transit',
    amountCents: 560,
  }),
  'Processor decline': createEventScenario('transaction.declined', 'Declined by the processor', {
    merchantKey: 'northgate',
    amountCents: 89900,
  }),
};
