export default class FileStorage {}
