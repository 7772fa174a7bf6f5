import { createElement, getElement } from './dom.js';

const STATUS_LABELS = { active: 'Active', frozen: 'Frozen', closed: 'Closed' };

function describeLogin({ displayName, username, cards }) {
  const linkedCount = cards.filter(({ status }) => status).length;
  const noun = linkedCount === 1 ? 'card' : 'cards';
  return `${username} · ${displayName} · ${linkedCount || 'no'} linked ${noun}`;
}

export function renderLogins({ logins, username }) {
  const login = logins.find((item) => item.username === username);
  getElement('login').replaceChildren(
    ...logins.map((item) =>
      createElement('option', { value: item.username, selected: item === login }, describeLogin(item)),
    ),
  );
  getElement('username').textContent = login?.username ?? 'Select New to create a login.';
  getElement('password').textContent = login?.password ?? '';
  getElement('issue-card').disabled = !login;
}

function createCardOption(card, isSelected) {
  const expiry = `${String(card.expiryMonth).padStart(2, '0')}/${card.expiryYear % 100}`;
  return createElement(
    'label',
    { className: 'card' },
    createElement(
      'span',
      { className: 'row' },
      createElement('input', {
        type: 'radio',
        name: 'card',
        value: card.processorCardId,
        checked: isSelected,
      }),
      createElement('strong', { className: 'grow' }, card.nickname ?? 'Debit card'),
      createElement(
        'span',
        { className: card.status ?? 'muted' },
        STATUS_LABELS[card.status] ?? 'Not linked yet',
      ),
    ),
    createElement('code', {}, card.cardNumber.match(/\d{4}/g).join(' ')),
    createElement('span', { className: 'muted' }, `Expiry ${expiry} · CVV ${card.cvv}`),
  );
}

export function renderCards({ cards, processorCardId }) {
  getElement('cards').replaceChildren(
    ...cards.map((card) => createCardOption(card, card.processorCardId === processorCardId)),
  );
  getElement('card-actions').disabled = cards.length === 0;
}

export function renderMails(mails) {
  const code = mails.map(({ body }) => body.match(/\b\d{6}\b/)?.[0]).find(Boolean);
  getElement('one-time-code').textContent = code ?? '';
  getElement('code-hint').hidden = Boolean(code);
  getElement('mail-summary').textContent = `Mailbox (${mails.length})`;
  getElement('mails').replaceChildren(
    ...mails.map(({ subject, body }) =>
      createElement(
        'article',
        { className: 'well' },
        createElement('strong', {}, subject),
        createElement('pre', { className: 'muted' }, body),
      ),
    ),
  );
}
