export const GAS_STATION = { id: 'mer_fuel', name: 'RIDGELINE FUEL #17', mcc: '5541' };
export const GAS_PURCHASE = { amountCents: 4800, merchant: GAS_STATION };
