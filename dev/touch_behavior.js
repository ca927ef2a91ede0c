/** Makes the mouse behave like a finger where the app would notice the difference. */
export function emulateTouchBehavior() {
  // A tap on a button leaves the focus, and so the keyboard, in the text input.
  window.addEventListener('mousedown', event => {
    if (event.target.closest('button, [role=switch], [role=radio]')) {
      event.preventDefault();
    }
  });
  // A browser scrolls a newly focused input to its start, whatever the caret.
  HTMLTextAreaElement.prototype.focus = function focus() {
    HTMLElement.prototype.focus.call(this, {preventScroll: true});
  };
  // react-native-web ignores the start of a right click, but not its end.
  window.addEventListener(
    'mouseup',
    event => event.button !== 0 && event.stopPropagation(),
    {capture: true},
  );
}
