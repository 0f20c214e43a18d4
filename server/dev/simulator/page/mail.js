import { getJson } from "./api.js";
import { createElement, formatTime, getElement, renderChildren } from "./dom.js";

function createMail({ to, subject, body, createdAt }) {
  return createElement(
    "article",
    {},
    createElement("h3", {}, subject),
    createElement("p", { className: "muted" }, `To ${to} · ${formatTime(createdAt)}`),
    createElement("p", { className: "mail-body" }, body.trim()),
  );
}

export async function refreshMail() {
  const { results: mails } = await getJson("mail");
  renderChildren(getElement("mail"), mails, () =>
    mails.length > 0
      ? mails.map(createMail)
      : [createElement("p", { className: "empty" }, "No mail yet.")],
  );
}
