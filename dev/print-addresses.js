const serverUrl = `http://localhost:${process.env.ALDER_PORT ?? 8000}`;
const previewUrl = `http://localhost:${process.env.RCT_METRO_PORT ?? 8081}`;

console.log(`
Alder is starting.

  Browser preview                 ${previewUrl}
  Processor simulator             ${serverUrl}/dev
  Test logins and one-time codes  on the simulator page
`);
