export function getElement(id) {
  return document.getElementById(id);
}

/** String children become text nodes, so no data is ever parsed as HTML. */
export function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

export function formatCents(cents) {
  return (cents / 100).toLocaleString('en-US', { style: 'currency', currency: 'USD' });
}

export function readCents(input) {
  return Math.round(input.valueAsNumber * 100);
}

/** `tone` is a class name: `accent`, `danger` or the empty string. */
export function showResult({ title, detail = '', tone = '' }) {
  Object.assign(getElement('result-title'), { textContent: title, className: tone });
  getElement('result-detail').textContent = detail;
}
