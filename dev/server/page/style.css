:root {
  color-scheme: light dark;
  --background: light-dark(#f4f6f5, #08090a);
  --card: light-dark(#ffffff, #121416);
  --input: light-dark(#eef1f0, #1c2022);
  --border: light-dark(#dde3e0, #262a2d);
  --foreground: light-dark(#0d1412, #f2f4f3);
  --muted: light-dark(#55605b, #a0a8a5);
  --accent: light-dark(#046b52, #34e0b0);
  --on-accent: light-dark(#ffffff, #04140f);
  --frozen: light-dark(#075e9b, #8cd3ff);
  --danger: light-dark(#b91c1c, #ff7a7a);
}

* { box-sizing: border-box; min-width: 0; margin: 0; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }

body {
  max-width: 1400px;
  margin: auto;
  padding: 24px;
  background: var(--background);
  color: var(--foreground);
  font: 14px/1.45 Inter, system-ui, sans-serif;
  overflow-wrap: anywhere;
}
header { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 12px; margin-bottom: 20px; }
main { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(340px, 100%), 1fr)); align-items: start; gap: 16px; }
section, .column, .stack { display: grid; gap: 12px; }
section { padding: 20px; border: 1px solid var(--border); border-radius: 20px; background: var(--card); }
.column { gap: 16px; padding: 0; border: 0; }
.row { display: flex; flex-wrap: wrap; align-items: end; gap: 8px; }
.grid { display: grid; grid-template-columns: 1fr 1fr; gap: 12px; }
.grid > button { grid-column: 1 / -1; }
.grow { flex: 1 1 120px; }

h1 { font-size: 26px; }
h1 .muted { margin-left: 8px; font-size: 16px; font-weight: 500; }
h2 { display: flex; align-items: center; gap: 10px; font-size: 17px; }
h3 { color: var(--muted); font-size: 11px; letter-spacing: 0.08em; text-transform: uppercase; }
dl { display: grid; grid-template-columns: auto 1fr; gap: 4px 16px; }
dt, .muted { color: var(--muted); }
code { font: 600 14px ui-monospace, monospace; user-select: all; }
pre { font: inherit; white-space: pre-wrap; }
.accent, .active { color: var(--accent); }
.frozen { color: var(--frozen); }
.danger, .closed { color: var(--danger); }
.step { display: grid; place-items: center; width: 26px; height: 26px; border-radius: 50%; background: color-mix(in srgb, var(--accent) 16%, transparent); color: var(--accent); font-size: 13px; }
.well { display: grid; gap: 2px; padding: 14px 16px; border-radius: 14px; background: var(--input); }
#one-time-code { color: var(--accent); font-size: 32px; letter-spacing: 0.15em; }
#result-title { font-size: 18px; }

label { display: grid; gap: 4px; color: var(--muted); font-size: 13px; }
.check { display: flex; align-items: center; gap: 8px; color: var(--foreground); font-size: 14px; }
input { accent-color: var(--accent); }
button, select, input:not([type='checkbox'], [type='radio']) { min-height: 38px; padding: 0 12px; border: 1px solid var(--border); border-radius: 12px; background: var(--input); color: var(--foreground); font: inherit; font-size: 14px; }
button { font-weight: 500; cursor: pointer; }
button:hover { border-color: var(--accent); }
button:active, button:disabled { opacity: 0.5; }
button.primary { min-height: 50px; border: 0; background: var(--accent); color: var(--on-accent); font-size: 16px; font-weight: 700; }
summary { color: var(--muted); cursor: pointer; }
details[open] > summary { margin-bottom: 12px; }

.card { gap: 8px; padding: 14px 16px; border: 1px solid var(--border); border-radius: 16px; color: var(--foreground); font-size: 14px; cursor: pointer; }
.card:has(:checked) { border-color: var(--accent); background: linear-gradient(135deg, color-mix(in srgb, var(--accent) 16%, transparent), transparent); }
.card > code { font-size: 17px; }
.card .row { align-items: center; }
.transaction { padding: 10px 0; border-top: 1px solid var(--border); }
.transaction summary { display: grid; grid-template-columns: 1fr auto; gap: 2px 12px; color: var(--foreground); }
.transaction summary :last-child { grid-column: 1 / -1; font-size: 13px; }
.transaction summary:hover strong { color: var(--accent); }
.transaction label { flex-basis: 100%; }
