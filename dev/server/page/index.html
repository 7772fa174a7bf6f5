<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Alder simulator</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/dev/page/style.css" />
    <script type="module" src="/dev/page/main.js"></script>
  </head>
  <body>
    <header>
      <h1>Alder<span class="accent">.</span> <span class="muted">Processor simulator</span></h1>
      <label class="check"><input type="checkbox" id="processor-down" /> Processor is down</label>
    </header>

    <main>
      <div class="column">
        <section>
          <h2><span class="step">1</span> Sign in to the app</h2>
          <div class="row">
            <label class="grow">Test login <select id="login"></select></label>
            <button id="create-login">New</button>
          </div>
          <dl>
            <dt>Username</dt>
            <dd><code id="username"></code></dd>
            <dt>Password</dt>
            <dd><code id="password"></code></dd>
          </dl>
          <div class="well">
            <h3>One-time code</h3>
            <code id="one-time-code" aria-live="polite"></code>
            <p id="code-hint" class="muted">It appears here after you enter the password.</p>
          </div>
          <details>
            <summary id="mail-summary"></summary>
            <div id="mails" class="stack"></div>
          </details>
        </section>

        <section>
          <h2><span class="step">2</span> Choose a card</h2>
          <div id="cards" class="stack"></div>
          <button id="issue-card">Issue another card</button>
        </section>
      </div>

      <fieldset class="column" id="card-actions">
        <section>
          <h2><span class="step">3</span> Use it</h2>
          <button id="quick-purchase" class="primary">Buy $24.80 of groceries</button>
          <div id="result" class="well" role="status">
            <strong id="result-title">No purchase yet</strong>
            <p id="result-detail" class="muted">The server’s decision appears here.</p>
          </div>
          <h3>Other purchases</h3>
          <div id="purchase-scenarios" class="row"></div>
          <h3>Special cases</h3>
          <div id="special-scenarios" class="row"></div>
          <details>
            <summary>Custom purchase</summary>
            <form id="purchase-form" class="grid">
              <label>Merchant <select name="merchant"></select></label>
              <label>Place <select name="location"></select></label>
              <label>
                Channel
                <select name="channel">
                  <option value="">Default</option>
                  <option value="inPerson">In person</option>
                  <option value="online">Online</option>
                  <option value="atm">ATM</option>
                </select>
              </label>
              <label>
                Amount ($)
                <input name="amount" type="number" min="0" step="0.01" value="20.00" required />
              </label>
              <label class="check"><input type="checkbox" name="isRecurring" /> Recurring</label>
              <label class="check"><input type="checkbox" name="isCardOnFile" /> Card on file</label>
              <button>Ask for authorization</button>
            </form>
          </details>
        </section>

        <section>
          <h2>Card events</h2>
          <form id="wallet-form" class="row">
            <label class="grow">
              Wallet
              <select name="wallet">
                <option value="apple">Apple Wallet</option>
                <option value="google">Google Wallet</option>
              </select>
            </label>
            <button value="active">Add</button>
            <button value="suspended">Suspend</button>
            <button value="removed">Remove</button>
          </form>
          <form id="travel-form" class="row">
            <label class="grow">
              Issuer’s travel notice, 7 days (ISO codes)
              <input name="destinations" value="US-CA, FR" required />
            </label>
            <button>File notice</button>
          </form>
          <div class="row">
            <button id="flag-card">Flag card as suspicious</button>
            <button id="close-card" class="danger">Close card</button>
          </div>
        </section>
      </fieldset>

      <section>
        <h2>Transactions</h2>
        <p id="transactions-hint" class="muted"></p>
        <div id="transactions"></div>
      </section>
    </main>
  </body>
</html>
