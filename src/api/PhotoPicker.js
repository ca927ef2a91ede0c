export default class PhotoPicker {}
