import { generateId, getServerTime, sendMessage } from './processor.js';

const NOTICE_DAY_COUNT = 7;
const DEVICE_NAMES = { apple: 'iPhone 17', google: 'Pixel 10' };

/** A wallet gets a new token each time the card is added after a removal. */
function getWalletTokenId(events, wallet) {
  const latest = events.findLast(({ type, ...event }) => {
    return type === 'wallet.updated' && event.wallet === wallet;
  });
  return latest && latest.status !== 'removed' ? latest.tokenId : generateId('token');
}

export async function updateWallet({ processorCardId }, events, { wallet, status }) {
  const deviceName = DEVICE_NAMES[wallet];
  const tokenId = getWalletTokenId(events, wallet);
  await sendMessage('wallet.updated', { processorCardId, tokenId, wallet, status, deviceName });
  return { title: 'Wallet updated', detail: `The card is ${status} on ${deviceName}.` };
}

async function getPortlandDate(dayOffset) {
  const time = new Date(await getServerTime(dayOffset));
  return time.toLocaleDateString('en-CA', { timeZone: 'America/Los_Angeles' });
}

export async function fileTravelNotice({ processorCardId }, destinationText) {
  const notice = {
    noticeId: generateId('notice'),
    destinations: destinationText.split(/[\s,;]+/).filter(Boolean),
    startDate: await getPortlandDate(0),
    endDate: await getPortlandDate(NOTICE_DAY_COUNT - 1),
  };
  await sendMessage('travelNotice.filed', { processorCardId, ...notice });
  const detail = `${notice.destinations.join(', ')}, until ${notice.endDate}.`;
  return { title: 'Travel notice filed', detail };
}

export async function closeCard({ processorCardId }) {
  await sendMessage('card.closed', { processorCardId });
  return { title: 'Card closed', detail: 'Issue another card to replace it.' };
}
