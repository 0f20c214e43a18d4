import { getJson } from "./api.js";
import { createElement, getElement, renderChildren } from "./dom.js";

const customerInput = getElement("customer-number");
const businessSelect = getElement("business-number");
let businessNumbers = [];

export function getCustomerNumber() {
  return customerInput.value.trim();
}

export function getBusinessE164() {
  return businessSelect.value;
}

export function findBusinessNumber(e164) {
  return businessNumbers.find((number) => number.e164 === e164);
}

export async function refreshBusinessNumbers() {
  businessNumbers = (await getJson("numbers")).results;
  const selectedE164 = getBusinessE164();
  renderChildren(businessSelect, businessNumbers, () =>
    businessNumbers.map(({ e164, name, formatted, workspaceName }) =>
      createElement(
        "option",
        { value: e164, selected: e164 === selectedE164 },
        `${name} · ${formatted} · ${workspaceName}`,
      ),
    ),
  );
  getElement("no-numbers").hidden = businessNumbers.length > 0;
}
