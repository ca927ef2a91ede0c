export default class FakePhotoPicker {}
