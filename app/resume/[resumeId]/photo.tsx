export { PhotoScreen as default } from '../../../src/screens/images/ImageSectionScreen';
