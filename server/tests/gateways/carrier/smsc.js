// An SMSC built on the npm package `smpp`, which shares no code with the gateway under test.
// It reads one JSON command per line from stdin and writes one JSON result per line to stdout.
const readline = require("node:readline");
const smpp = require("smpp");

const PASSWORD = "secret";
const REDELIVERY_DELAY_MS = 20;

let server = null;
let session = null;
let state = null;
/** Deliveries stay here, as in a real SMSC, until the gateway acknowledges them. */
let deliveryQueue = [];

function sendDelivery(delivery) {
  const currentSession = session;
  const { text, header, ...fields } = delivery;
  const message = header ? { udh: Buffer.from(header), message: text } : text;
  const content = "message_payload" in fields ? {} : { short_message: message };
  currentSession?.deliver_sm({ ...fields, ...content }, ({ command_status: status }) => {
    if (currentSession !== session) return;
    if (state.acknowledgementsUntilDrop-- === 0) return dropConnection();
    state.deliveryStatuses.push(status);
    if (status === smpp.ESME_RX_T_APPN) setTimeout(sendDelivery, REDELIVERY_DELAY_MS, delivery);
    else deliveryQueue = deliveryQueue.filter((other) => other !== delivery);
  });
}

function dropConnection() {
  session?.destroy();
  session = null;
}

function handleSubmit(pdu) {
  const outcome = state.submitOutcomes.shift() ?? "ESME_ROK";
  if (outcome !== "ESME_ROK" && outcome !== "drop" && outcome !== "silence") {
    return session.send(pdu.response({ command_status: smpp[outcome] }));
  }
  const messageId = (0xa0 + state.segments.length).toString(16);
  const [concatenation] = pdu.short_message.udh ?? [];
  state.segments.push({
    messageId,
    from: (pdu.source_addr_ton === smpp.TON.INTERNATIONAL ? "+" : "") + pdu.source_addr,
    to: (pdu.dest_addr_ton === smpp.TON.INTERNATIONAL ? "+" : "") + pdu.destination_addr,
    dataCoding: pdu.data_coding,
    isReceiptRequested: pdu.registered_delivery === 1,
    text: pdu.short_message.message,
    // [reference, segment count, segment number]
    concatenation: concatenation ? [...concatenation.subarray(-3)] : null,
  });
  if (outcome === "drop") dropConnection();
  else if (outcome === "ESME_ROK") session.send(pdu.response({ message_id: messageId }));
}

function handleSession(newSession) {
  newSession.on("error", () => newSession.destroy());
  newSession.on("bind_transceiver", (pdu) => {
    if (pdu.password !== PASSWORD) {
      state.refusedBindCount += 1;
      return newSession.send(pdu.response({ command_status: smpp.ESME_RINVPASWD }));
    }
    session = newSession;
    state.bindCount += 1;
    session.send(pdu.response());
    deliveryQueue.forEach(sendDelivery);
  });
  newSession.on("submit_sm", handleSubmit);
  newSession.on("enquire_link", (pdu) => {
    state.enquireLinkCount += 1;
    if (state.answersEnquireLink) newSession.send(pdu.response());
  });
  newSession.on("unbind", (pdu) => {
    state.unbindCount += 1;
    newSession.send(pdu.response());
  });
}

const COMMANDS = {
  /** Resets its state and returns the port. `tlsOptions` has `key` and `cert`, or neither. */
  startServer(tlsOptions) {
    dropConnection();
    server?.close();
    deliveryQueue = [];
    state = {
      bindCount: 0,
      refusedBindCount: 0,
      unbindCount: 0,
      enquireLinkCount: 0,
      answersEnquireLink: true,
      acknowledgementsUntilDrop: -1,
      // For the next submissions: a status name, or "drop" or "silence" to accept without a response.
      submitOutcomes: [],
      segments: [],
      deliveryStatuses: [],
    };
    server = smpp.createServer(tlsOptions, handleSession);
    return new Promise((resolve) =>
      server.listen(0, "127.0.0.1", () => resolve(server.address().port)),
    );
  },
  getState: () => ({ ...state, pendingDeliveryCount: deliveryQueue.length }),
  updateConfig: (changes) => void Object.assign(state, changes),
  sendDeliveries(deliveries) {
    deliveryQueue.push(...deliveries);
    deliveries.forEach(sendDelivery);
  },
  /** Sends a request without fields, and returns the name of the response. */
  sendRequest: (name) => new Promise((resolve) => session[name]((pdu) => resolve(pdu.command))),
  writeBytes: (bytes) => void session.socket.write(Buffer.from(bytes)),
  dropConnection,
};

readline
  .createInterface({ input: process.stdin })
  .on("line", async (line) => {
    const { name, argument } = JSON.parse(line);
    console.log(JSON.stringify((await COMMANDS[name](argument)) ?? null));
  })
  .on("close", () => process.exit());
