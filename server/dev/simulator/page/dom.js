export function getElement(id) {
  return document.getElementById(id);
}

/** String children become text nodes, so nothing that a user wrote is parsed as HTML. */
export function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children.filter(Boolean));
  return element;
}

const renderedKeys = new WeakMap();

/** Replaces the children only if `data` changed, so that polling keeps the selection and the focus. */
export function renderChildren(container, data, createChildren) {
  const key = JSON.stringify(data);
  if (renderedKeys.get(container) === key) return false;
  renderedKeys.set(container, key);
  container.replaceChildren(...createChildren());
  return true;
}

/** Wraps an asynchronous event handler so that its failure appears in the element with `errorId`. */
export function reportErrors(errorId, handleEvent) {
  return async (event) => {
    getElement(errorId).textContent = "";
    try {
      await handleEvent(event);
    } catch (error) {
      getElement(errorId).textContent = error.message;
    }
  };
}

export function formatTime(time) {
  return new Date(time).toLocaleTimeString([], { hour: "numeric", minute: "2-digit" });
}
