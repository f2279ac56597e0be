export { downloadPicture as readBundledPicture } from './downloadPicture';
