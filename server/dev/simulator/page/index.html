<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Customer’s phone · Ringfolk simulator</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="page/layout.css" />
    <link rel="stylesheet" href="page/phones.css" />
    <script type="module" src="page/main.js"></script>
  </head>
  <body>
    <header class="page-header">
      <div>
        <p class="eyebrow">Ringfolk simulator</p>
        <h1>Customer’s phone</h1>
      </div>
      <label class="field">
        Customer’s number
        <input id="customer-number" type="tel" value="(212) 555-0142" autocomplete="off" />
      </label>
      <label class="field">
        Business number
        <select id="business-number"></select>
      </label>
    </header>

    <main>
      <p id="connection-error" class="notice" role="alert" hidden></p>
      <p id="no-numbers" class="notice" hidden>
        No workspace has a number yet. Get one in the app.
      </p>

      <div class="columns">
        <section class="phone dark" aria-label="Call">
          <div class="party">
            <h2 id="call-title">Call</h2>
            <p id="call-number" class="muted"></p>
            <p id="call-status" role="status">Ready to call</p>
          </div>
          <ol id="call-prompts" aria-label="What the customer hears" tabindex="0"></ol>
          <div id="keypad" role="group" aria-label="Keypad"></div>
          <p id="call-error" class="error" role="alert"></p>
          <div class="call-options">
            <label id="withhold-option"
              ><input id="withhold" type="checkbox" /> Hide my number</label
            >
            <label id="long-call-option" hidden>
              <input id="long-call" type="checkbox" /> Count this call as 45 seconds
            </label>
            <div id="voicemail-options" hidden>
              <button id="leave-voicemail" class="pill">Leave a voicemail</button>
              <button id="leave-silence" class="pill">Leave silence</button>
            </div>
          </div>
          <div class="call-actions">
            <button id="hang-up" class="call-action danger" hidden>Hang up</button>
            <button id="answer" class="call-action success" hidden>Answer</button>
            <button id="start-call" class="call-action success">Call</button>
          </div>
        </section>

        <section class="phone" aria-label="Texts">
          <div class="conversation-header">
            <h2 id="conversation-title">Texts</h2>
            <label
              ><input id="auto-receipts" type="checkbox" checked /> Confirm delivery
              automatically</label
            >
          </div>
          <div id="conversation" role="log" aria-label="Conversation" tabindex="0"></div>
          <form id="composer">
            <p id="text-error" class="error" role="alert"></p>
            <label class="group-field">
              Also to
              <input
                id="group-numbers"
                placeholder="Other numbers, for a group text"
                autocomplete="off"
              />
            </label>
            <button id="clear-files" class="pill" type="button" hidden></button>
            <div class="composer-row">
              <button id="attach" class="round" type="button" aria-label="Attach pictures">
                +
              </button>
              <input id="files" type="file" multiple hidden />
              <textarea id="body" rows="1" aria-label="Text" placeholder="Write a text"></textarea>
              <button id="send" class="round primary" aria-label="Send">↑</button>
            </div>
          </form>
        </section>

        <section class="mailbox" aria-labelledby="mail-title">
          <h2 id="mail-title">Sent mail</h2>
          <p class="muted">Sign-in codes and invites arrive here.</p>
          <div id="mail" tabindex="0" role="log" aria-label="Mail"></div>
        </section>
      </div>
    </main>
  </body>
</html>
