export default class FakeFileStorage {}
