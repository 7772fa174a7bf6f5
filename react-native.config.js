// Links the wallet module only where the issuer has configured it (see docs/wallet.md). Android
// does not compile it without Google's SDK, and iOS cannot use it without Apple's entitlement.
const platforms = {};
if (process.env.ALDER_APPLE_WALLET?.trim() !== 'true') {
  platforms.ios = null;
}
if (!process.env.ALDER_GOOGLE_TAP_AND_PAY_SDK?.trim()) {
  platforms.android = null;
}

module.exports = { dependencies: { '@expensify/react-native-wallet': { platforms } } };
