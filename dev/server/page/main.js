import { closeCard, fileTravelNotice, updateWallet } from './card-events.js';
import { createElement, getElement, readCents, showResult } from './dom.js';
import { renderCards, renderLogins, renderMails } from './logins.js';
import { sendRequest } from './processor.js';
import {
  authorizePurchase,
  buildPurchase,
  buyGroceries,
  flagPurchase,
  LOCATIONS,
  MERCHANTS,
  PURCHASE_SCENARIOS,
  SPECIAL_SCENARIOS,
} from './purchases.js';
import { renderTransactions } from './transactions.js';

const POLL_INTERVAL_MS = 1500;

const selection = { username: null, processorCardId: null };
const current = { login: null, card: null, events: [] };
const renderedJson = new Map();
let latestRefreshId = 0;
let latestRecipient;

/** Skips unchanged data, so that polling keeps the focus, typed text and selected text. */
function renderIfChanged(renderData, data) {
  const json = JSON.stringify(data);
  if (renderedJson.get(renderData) !== json) {
    renderedJson.set(renderData, json);
    renderData(data, runAction);
  }
}

async function fetchItems(path) {
  return (await sendRequest('GET', path)).items;
}

/** Selects a login when it starts to sign in, so that its one-time code is the one shown. */
function followLatestRecipient(logins) {
  const username = logins.find(({ hasLatestMail }) => hasLatestMail)?.username;
  if (username !== latestRecipient) {
    latestRecipient = selection.username = username;
  }
}

async function refreshPage() {
  const refreshId = ++latestRefreshId;
  const logins = await fetchItems('/cardholders');
  followLatestRecipient(logins);
  const login = logins.find(({ username }) => username === selection.username) ?? logins[0];
  const cards = login?.cards ?? [];
  const card = cards.find((item) => item.processorCardId === selection.processorCardId) ?? cards[0];
  const [mails, events, processor] = await Promise.all([
    login ? fetchItems(`/mail?username=${login.username}`) : [],
    card ? fetchItems(`/cards/${card.processorCardId}/events`) : [],
    sendRequest('GET', '/processor'),
  ]);
  if (refreshId !== latestRefreshId) {
    return;
  }
  Object.assign(current, { login, card, events });
  renderIfChanged(renderLogins, { logins, username: login?.username });
  renderIfChanged(renderCards, { cards, processorCardId: card?.processorCardId });
  renderIfChanged(renderMails, mails);
  renderIfChanged(renderTransactions, events);
  getElement('processor-down').checked = !processor.isAvailable;
}

/** Runs `action` on the selected card, and shows the result that it returns, if any. */
async function runAction(action) {
  try {
    const result = await action(current.card);
    if (result) {
      const note = current.card.status ? '' : ' The card is not linked yet, so no control applies.';
      showResult({ ...result, detail: `${result.detail}${note}` });
    }
    await refreshPage();
  } catch (error) {
    showResult({ title: 'The request failed', detail: error.message, tone: 'danger' });
  }
}

function bindAction(id, eventType, action) {
  getElement(id).addEventListener(eventType, (event) => {
    event.preventDefault();
    runAction((card) => action(card, event));
  });
}

function addScenarioButtons(id, scenarios) {
  for (const [label, scenario] of Object.entries(scenarios)) {
    getElement(id).append(createElement('button', { onclick: () => runAction(scenario) }, label));
  }
}

function fillPurchaseForm() {
  const { merchant, location } = getElement('purchase-form').elements;
  for (const [label, merchants] of Map.groupBy(MERCHANTS, ({ category }) => category)) {
    const options = merchants.map(({ key, name }) => createElement('option', { value: key }, name));
    merchant.append(createElement('optgroup', { label }, ...options));
  }
  location.append(createElement('option', { value: '' }, 'Default'));
  for (const [value, { city, region, country, lat }] of Object.entries(LOCATIONS)) {
    const label = [city, region, country, !lat && 'no coordinates'].filter(Boolean).join(', ');
    location.append(createElement('option', { value }, label));
  }
}

function sendCustomPurchase(card, { target: { elements } }) {
  return authorizePurchase(
    buildPurchase(card, {
      merchantKey: elements.merchant.value,
      locationKey: elements.location.value,
      channel: elements.channel.value,
      amountCents: readCents(elements.amount),
      isRecurring: elements.isRecurring.checked,
      isCardOnFile: elements.isCardOnFile.checked,
    }),
  );
}

bindAction('login', 'change', (_card, { target }) => {
  selection.username = target.value;
});
bindAction('cards', 'change', (_card, { target }) => {
  selection.processorCardId = target.value;
});
bindAction('create-login', 'click', async () => {
  selection.username = (await sendRequest('POST', '/cardholders')).username;
});
bindAction('issue-card', 'click', async () => {
  const card = await sendRequest('POST', `/cardholders/${current.login.username}/cards`);
  selection.processorCardId = card.processorCardId;
});
bindAction('processor-down', 'change', async (_card, { target }) => {
  await sendRequest('PUT', '/processor', { isAvailable: !target.checked });
});
bindAction('quick-purchase', 'click', buyGroceries);
bindAction('purchase-form', 'submit', sendCustomPurchase);
bindAction('wallet-form', 'submit', (card, { target, submitter }) =>
  updateWallet(card, current.events, { wallet: target.wallet.value, status: submitter.value }),
);
bindAction('travel-form', 'submit', (card, { target }) =>
  fileTravelNotice(card, target.destinations.value),
);
bindAction('flag-card', 'click', flagPurchase);
bindAction('close-card', 'click', (card) =>
  confirm('Close this card? It cannot be reopened.') ? closeCard(card) : undefined,
);
addScenarioButtons('purchase-scenarios', PURCHASE_SCENARIOS);
addScenarioButtons('special-scenarios', SPECIAL_SCENARIOS);
fillPurchaseForm();

async function pollServer() {
  await runAction(() => undefined);
  setTimeout(pollServer, POLL_INTERVAL_MS);
}
pollServer();
