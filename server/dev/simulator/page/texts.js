import { getJson, postForm, postJson } from "./api.js";
import { createElement, formatTime, getElement, renderChildren, reportErrors } from "./dom.js";
import { findBusinessNumber, getBusinessE164, getCustomerNumber } from "./parties.js";

const RECEIPT_LABELS = { delivered: "Delivery confirmed", failed: "Reported as failed" };

// The server lists only what the business sent, so the tab stores the customer's side.
const ownMessages = JSON.parse(sessionStorage.getItem("ownMessages") ?? "[]");
const receiptStatuses = JSON.parse(sessionStorage.getItem("receiptStatuses") ?? "{}");
/** Object URLs by message id. They do not survive a reload. */
const ownPictureUrls = new Map();

function getReceiptKey(message) {
  return `${message.providerId}:${message.customerNumber}`;
}

async function sendReceipt(message, status) {
  await postJson("receipts", {
    providerId: message.providerId,
    status,
    to: message.customerNumber,
  });
  receiptStatuses[getReceiptKey(message)] = status;
  sessionStorage.setItem("receiptStatuses", JSON.stringify(receiptStatuses));
}

function createPicture(src) {
  return createElement("img", { src, alt: "Picture" });
}

function createBubble(text) {
  return text && createElement("p", { className: "bubble", dir: "auto" }, text);
}

function createOwnMessage({ id, body, fileNames, createdAt }) {
  const pictures = fileNames.map((name, index) => {
    const url = ownPictureUrls.get(id)?.[index];
    return url ? createPicture(url) : createBubble(name);
  });
  const time = createElement("small", {}, formatTime(createdAt));
  return createElement("div", { className: "message own" }, ...pictures, createBubble(body), time);
}

function createBusinessMessage(message) {
  const status = receiptStatuses[getReceiptKey(message)];
  const createReceiptButton = (label, reportedStatus) => {
    const onclick = reportErrors("text-error", async () => {
      await sendReceipt(message, reportedStatus);
      await refreshTexts();
    });
    return createElement("button", { className: "pill", onclick }, label);
  };
  const details = [
    formatTime(message.createdAt),
    message.to.length > 1 && `Group of ${message.to.length + 1}`,
    RECEIPT_LABELS[status],
  ];
  return createElement(
    "div",
    { className: "message" },
    ...message.media.map(({ mime, url }) =>
      mime.startsWith("image/") ? createPicture(url) : createElement("a", { href: url }, mime),
    ),
    createBubble(message.body),
    createElement("small", {}, details.filter(Boolean).join(" · ")),
    !status &&
      createElement(
        "div",
        { className: "receipt-actions" },
        createReceiptButton("Delivered", "delivered"),
        createReceiptButton("Failed", "failed"),
      ),
  );
}

export async function refreshTexts() {
  const [customerNumber, businessE164] = [getCustomerNumber(), getBusinessE164()];
  const { results } = customerNumber
    ? await getJson("messages", { to: customerNumber })
    : { results: [] };
  const businessMessages = results.map((message) => ({ ...message, customerNumber }));
  if (getElement("auto-receipts").checked) {
    for (const message of businessMessages) {
      if (!receiptStatuses[getReceiptKey(message)]) await sendReceipt(message, "delivered");
    }
  }

  const messages = [
    ...businessMessages.filter(({ from }) => from === businessE164),
    ...ownMessages.filter(({ from, to }) => from === customerNumber && to === businessE164),
  ].sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
  const createMessages = () =>
    messages.length === 0
      ? [createElement("p", { className: "empty" }, "Text the business. Its replies appear here.")]
      : messages.map((message) =>
          message.providerId ? createBusinessMessage(message) : createOwnMessage(message),
        );

  const conversation = getElement("conversation");
  if (renderChildren(conversation, [messages, receiptStatuses], createMessages)) scrollToLatest();
  getElement("conversation-title").textContent =
    findBusinessNumber(businessE164)?.formatted ?? "Texts";
}

function scrollToLatest() {
  getElement("conversation").scrollTop = getElement("conversation").scrollHeight;
}

function renderFileCount() {
  const fileCount = getElement("files").files.length;
  getElement("clear-files").hidden = fileCount === 0;
  getElement("clear-files").textContent = `${fileCount} attached · Remove`;
}

function clearFiles() {
  getElement("files").value = "";
  renderFileCount();
}

async function sendText(event) {
  event.preventDefault();
  const [from, to, body] = [getCustomerNumber(), getBusinessE164(), getElement("body").value];
  const files = [...getElement("files").files];
  if (!body && files.length === 0) return;

  const otherNumbers = getElement("group-numbers")
    .value.split(",")
    .filter((text) => text.trim());
  const form = new FormData();
  form.append("from", from);
  form.append("body", body);
  for (const number of [to, ...otherNumbers]) form.append("to", number);
  for (const file of files) form.append("file", file);
  const createdAt = new Date().toISOString();
  const { id } = await postForm("messages", form);

  ownPictureUrls.set(
    id,
    files.map((file) => file.type.startsWith("image/") && URL.createObjectURL(file)),
  );
  ownMessages.push({ id, from, to, body, createdAt, fileNames: files.map(({ name }) => name) });
  sessionStorage.setItem("ownMessages", JSON.stringify(ownMessages));
  getElement("body").value = "";
  clearFiles();
  await refreshTexts();
}

export function setUpTexts() {
  getElement("composer").onsubmit = reportErrors("text-error", sendText);
  getElement("attach").onclick = () => getElement("files").click();
  getElement("files").onchange = renderFileCount;
  getElement("clear-files").onclick = clearFiles;
  getElement("body").onkeydown = (event) => {
    if (event.key !== "Enter" || event.shiftKey || event.isComposing) return;
    event.preventDefault();
    getElement("composer").requestSubmit();
  };
  // A picture's height is known only when it has loaded.
  getElement("conversation").addEventListener("load", scrollToLatest, { capture: true });
}
