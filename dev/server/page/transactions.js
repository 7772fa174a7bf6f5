import { createElement, formatCents, getElement, readCents } from './dom.js';
import { deliverMessage, generateId, sendMessage } from './processor.js';
import { authorizePurchase, describePurchase, flagPurchase, getMerchantName } from './purchases.js';

const MAX_TRANSACTION_COUNT = 8;
const TIP_FACTOR = 1.2;

const MESSAGE_LABELS = {
  authorization: 'Approved',
  'transaction.advised': 'Advice',
  'transaction.cleared': 'Cleared',
  'transaction.reversed': 'Reversed',
  'transaction.expired': 'Expired',
  'transaction.declined': 'Declined by the processor',
  'transaction.refunded': 'Refunded',
  'risk.flagged': 'Flagged',
};

async function sendEvent(type, purchase) {
  await sendMessage(type, purchase);
  return { title: MESSAGE_LABELS[type], detail: describePurchase(purchase) };
}

/** Each action takes the purchase's fields, with the typed amount, and its earlier messages. */
const ACTIONS = {
  Clear: (purchase) => sendEvent('transaction.cleared', purchase),
  'Clear with 20% tip': (purchase) =>
    sendEvent('transaction.cleared', {
      ...purchase,
      amountCents: Math.round(purchase.amountCents * TIP_FACTOR),
    }),
  async 'Clear in two parts'(purchase) {
    const halfCents = Math.round(purchase.amountCents / 2);
    for (const amountCents of [halfCents, purchase.amountCents - halfCents]) {
      await sendMessage('transaction.cleared', { ...purchase, amountCents });
    }
    return { title: 'Cleared in two parts', detail: describePurchase(purchase) };
  },
  Increment: authorizePurchase,
  Advice: (purchase) => sendEvent('transaction.advised', purchase),
  Reverse: (purchase) => sendEvent('transaction.reversed', purchase),
  Expire: (purchase) => sendEvent('transaction.expired', purchase),
  Refund: (purchase) =>
    sendEvent('transaction.refunded', {
      ...purchase,
      transactionId: generateId('txn'),
      originalTransactionId: purchase.transactionId,
    }),
  'Decline at processor': (purchase, messages) =>
    sendEvent('transaction.declined', {
      ...purchase,
      authorizationId: messages.findLast(({ type }) => type === 'authorization')?.id,
    }),
  Flag: flagPurchase,
  'Try again': (purchase) => authorizePurchase({ ...purchase, transactionId: generateId('txn') }),
  async 'Send duplicate'(_purchase, messages) {
    await deliverMessage(messages.at(-1));
    return { title: 'Duplicate sent', detail: 'The same message has no second effect.' };
  },
};

function describeMessage({ type, amountCents, declineReason }) {
  const label = declineReason ? `Declined: ${declineReason}` : (MESSAGE_LABELS[type] ?? type);
  const hasOwnAmount = amountCents !== undefined && type !== 'transaction.expired';
  return hasOwnAmount ? `${label} ${formatCents(amountCents)}` : label;
}

function createActionForm(first, messages, runAction) {
  const { processorCardId, transactionId, channel, merchant, isRecurring, isCardOnFile } = first;
  const fields = { processorCardId, transactionId, channel, merchant, isRecurring, isCardOnFile };
  const value = (first.amountCents / 100).toFixed(2);
  const amount = createElement('input', {
    type: 'number',
    min: 0,
    step: 0.01,
    required: true,
    value,
  });
  const submitAction = (event) => {
    event.preventDefault();
    const purchase = { ...fields, amountCents: readCents(amount) };
    runAction(() => ACTIONS[event.submitter.value](purchase, messages));
  };
  return createElement(
    'form',
    { className: 'row', onsubmit: submitAction },
    createElement('label', {}, 'Amount of the next message ($)', amount),
    ...Object.keys(ACTIONS).map((name) => createElement('button', { value: name }, name)),
  );
}

function createTransactionRow(messages, openId, runAction) {
  const first = messages.find(({ merchant }) => merchant);
  const isDeclined = messages.at(-1).declineReason;
  const row = createElement(
    'details',
    { className: 'transaction', id: first.transactionId, name: 'transaction' },
    createElement(
      'summary',
      {},
      createElement('strong', {}, getMerchantName(first.merchant)),
      createElement(
        'span',
        { className: 'muted' },
        new Date(first.occurredAt).toLocaleString([], { dateStyle: 'medium', timeStyle: 'short' }),
      ),
      createElement(
        'span',
        { className: isDeclined ? 'danger' : 'muted' },
        messages.map(describeMessage).join(' → '),
      ),
    ),
  );
  if (first.type !== 'transaction.refunded') {
    row.append(createActionForm(first, messages, runAction));
  }
  row.open = row.id === openId;
  return row;
}

export function renderTransactions(events, runAction) {
  const container = getElement('transactions');
  const openId = container.querySelector('[open]')?.id;
  const transactions = [...Map.groupBy(events, ({ transactionId }) => transactionId).values()]
    .filter((messages) => messages.some(({ merchant }) => merchant))
    .slice(-MAX_TRANSACTION_COUNT)
    .reverse();
  container.replaceChildren(
    ...transactions.map((messages) => createTransactionRow(messages, openId, runAction)),
  );
  getElement('transactions-hint').textContent = transactions.length
    ? 'Open one to clear, reverse, refund or flag it.'
    : 'This card has no purchases yet.';
}
