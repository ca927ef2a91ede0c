export default class ImageResizer {}
