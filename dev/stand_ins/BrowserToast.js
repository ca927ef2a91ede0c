const DURATION_MS = 3000;

export default class BrowserToast {
  element = null;

  show(message) {
    this.element?.remove();
    const element = document.createElement('div');
    Object.assign(element, {className: 'toast', role: 'status'});
    element.textContent = message;
    document.body.append(element);
    setTimeout(() => element.remove(), DURATION_MS);
    this.element = element;
  }
}
