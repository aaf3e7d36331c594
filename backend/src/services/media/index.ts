export { mediaUrl } from './names';
export { MediaStore, type StoredMedia } from './store';
