// Removes the Intl APIs that Hermes lacks, so that code which depends on one fails in Jest too.

for (const constructorName of ['PluralRules', 'DisplayNames', 'RelativeTimeFormat', 'ListFormat']) {
  Reflect.deleteProperty(Intl, constructorName);
}
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');
Reflect.deleteProperty(Intl.DateTimeFormat.prototype, 'formatToParts');

function assertSupportedOptions(options: Intl.NumberFormatOptions = {}) {
  if (options.notation === 'compact' || options.signDisplay !== undefined) {
    throw new RangeError(`Hermes on iOS ignores NumberFormat options ${JSON.stringify(options)}`);
  }
}

Intl.NumberFormat = new Proxy(Intl.NumberFormat, {
  construct(NumberFormat, [locales, options]) {
    assertSupportedOptions(options);
    return new NumberFormat(locales, options);
  },
});
