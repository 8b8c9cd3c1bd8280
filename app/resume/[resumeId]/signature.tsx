export { SignatureScreen as default } from '../../../src/screens/images/ImageSectionScreen';
