import { refreshCall, renderCall, setUpCall } from "./call.js";
import { getElement } from "./dom.js";
import { refreshMail } from "./mail.js";
import { refreshBusinessNumbers } from "./parties.js";
import { refreshTexts, setUpTexts } from "./texts.js";

const POLL_INTERVAL_MS = 700;

async function pollServer() {
  const notice = getElement("connection-error");
  try {
    await refreshBusinessNumbers();
    await Promise.all([refreshCall(), refreshTexts(), refreshMail()]);
    notice.hidden = true;
  } catch (error) {
    notice.textContent = error.status ? error.message : "Can’t reach the server. Is it running?";
    notice.hidden = false;
  }
  setTimeout(pollServer, POLL_INTERVAL_MS);
}

setUpCall();
setUpTexts();
getElement("business-number").onchange = renderCall;
pollServer();
