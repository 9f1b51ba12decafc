export { AttachPhotoButton } from './AttachPhotoButton';
export { PhotoPreview } from './PhotoPreview';
export { uploadPhoto } from './upload-photo';
