export default class FakeImageResizer {}
